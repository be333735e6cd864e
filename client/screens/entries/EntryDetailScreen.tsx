export function EntryDetailScreen() {
  return null;
}
