import { openURL } from "expo-linking";

import { tolerateFailure } from "@/sync/tolerateFailure";

/** Android can block a start from the background, so the tile must tell the outcome too. */
export async function openApp(url: string): Promise<void> {
  await tolerateFailure("open the app", openURL(url));
}
