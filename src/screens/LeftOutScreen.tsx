export function LeftOutScreen(): null {
  return null;
}
