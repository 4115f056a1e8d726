export function NewCheckinScreen(): null {
  return null;
}
