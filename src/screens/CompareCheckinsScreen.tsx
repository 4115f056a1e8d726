export function CompareCheckinsScreen(): null {
  return null;
}
