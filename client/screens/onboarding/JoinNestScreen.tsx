export function JoinNestScreen() {
  return null;
}
