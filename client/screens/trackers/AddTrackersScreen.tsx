export function AddTrackersScreen() {
  return null;
}
