/** Removes the spaces and hyphens that people type. The server maps look-alike characters. */
export function normalizeCode(text: string): string {
  return text.replace(/[\s-]/g, "").toUpperCase();
}

export function isCodeComplete(code: string, length: number): boolean {
  return code.length === length && /^[0-9A-Z]+$/.test(code);
}

/** `ABCD2345` becomes `ABCD-2345`. */
export function formatCode(code: string): string {
  const middleIndex = Math.floor(code.length / 2);
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}

/** `text` is a typed code, or a pasted invite link or message. */
export function parseInviteCode(text: string): string {
  return normalizeCode(/\/join\/([\w-]+)/.exec(text)?.[1] ?? text);
}
