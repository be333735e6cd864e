export function TourScreen() {
  return null;
}
