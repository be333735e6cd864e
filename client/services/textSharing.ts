import * as Clipboard from "expo-clipboard";
import { Share } from "react-native";

export interface TextSharing {
  shareText(message: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export const deviceTextSharing: TextSharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
};
