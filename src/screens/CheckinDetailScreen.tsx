export function CheckinDetailScreen(): null {
  return null;
}
