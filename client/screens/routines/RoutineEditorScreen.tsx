export function RoutineEditorScreen() {
  return null;
}
