import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

import { deviceTextSharing } from "@/services/textSharing";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

it("passes the text to the share sheet as its message", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});

  await deviceTextSharing.shareText("Join my nest");

  expect(share).toHaveBeenCalledWith({ message: "Join my nest" });
});

it("rejects when the share sheet fails", async () => {
  jest.spyOn(Share, "share").mockRejectedValue(new Error("No activity"));

  await expect(deviceTextSharing.shareText("Join my nest")).rejects.toThrow(
    "No activity",
  );
});

it("copies the text to the clipboard", async () => {
  await deviceTextSharing.copyText("7K2M9QXA");

  expect(setStringAsync).toHaveBeenCalledWith("7K2M9QXA");
});
