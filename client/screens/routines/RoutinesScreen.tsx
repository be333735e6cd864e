export function RoutinesScreen() {
  return null;
}
