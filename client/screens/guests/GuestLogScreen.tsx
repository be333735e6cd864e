export function GuestLogScreen() {
  return null;
}
