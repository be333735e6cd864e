export function CreateNestScreen() {
  return null;
}
