export function TrackersScreen() {
  return null;
}
