export function MovementDetailScreen(): null {
  return null;
}
