import BoneIcon from "lucide-react-native/icons/bone";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";

import { getTrackerIcon } from "@/constants/icons";

it("returns the icon of a known name", () => {
  expect(getTrackerIcon("bone")).toBe(BoneIcon);
});

it.each(["rocket", "constructor"])(
  "returns the check mark for the unknown name %s",
  (name) => {
    expect(getTrackerIcon(name)).toBe(CircleCheckIcon);
  },
);
