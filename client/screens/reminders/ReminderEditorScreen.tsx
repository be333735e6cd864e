export function ReminderEditorScreen() {
  return null;
}
