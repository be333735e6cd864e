export function LogTrackerScreen() {
  return null;
}
