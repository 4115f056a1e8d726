export function BuilderScreen(): null {
  return null;
}
