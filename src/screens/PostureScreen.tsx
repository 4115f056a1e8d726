export function PostureScreen(): null {
  return null;
}
