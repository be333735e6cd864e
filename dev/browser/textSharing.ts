import type { TextSharing } from "@/services/textSharing";

const copyText = (text: string): Promise<void> =>
  navigator.clipboard.writeText(text);

/** A desktop browser has no share sheet, so shared text goes to the clipboard. */
export const browserTextSharing: TextSharing = {
  shareText: copyText,
  copyText,
};
