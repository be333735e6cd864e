export function NestScreen() {
  return null;
}
