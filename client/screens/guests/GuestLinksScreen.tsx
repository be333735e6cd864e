export function GuestLinksScreen() {
  return null;
}
