/** Counts as the server does: an emoji is one code point, but two UTF-16 units of `text.length`. */
export function countCodePoints(text: string): number {
  return [...text].length;
}
