export function DisplayNameScreen() {
  return null;
}
