export function BrowseScreen(): null {
  return null;
}
