export function TrackerDetailScreen() {
  return null;
}
