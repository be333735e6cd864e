export function TrackerEditorScreen() {
  return null;
}
