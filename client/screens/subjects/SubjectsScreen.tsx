export function SubjectsScreen() {
  return null;
}
