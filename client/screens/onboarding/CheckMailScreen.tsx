export function CheckMailScreen() {
  return null;
}
