/** Makes a short phrase, such as `12 min ago`, move to the next line as a whole. */
export function preventWrapping(phrase: string): string {
  return phrase.replace(/ /g, "\u00a0");
}
