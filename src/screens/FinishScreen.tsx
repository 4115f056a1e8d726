export function FinishScreen(): null {
  return null;
}
