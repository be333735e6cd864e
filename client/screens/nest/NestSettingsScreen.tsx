export function NestSettingsScreen() {
  return null;
}
