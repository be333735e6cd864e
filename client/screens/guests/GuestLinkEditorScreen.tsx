export function GuestLinkEditorScreen() {
  return null;
}
