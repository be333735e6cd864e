export function SubjectEditorScreen() {
  return null;
}
