import { fireEvent, screen } from "@testing-library/react-native";

import { StatusTile } from "@/components/StatusTile";
import { buildTracker } from "@/testing/factories";
import { renderWithTheme } from "@/testing/renderWithTheme";

const TILE_PROPS = {
  tracker: buildTracker(),
  title: "Feed",
  headline: "2 h ago",
  captionParts: ["Sam"],
};

it("logs without opening the tracker", () => {
  const onLog = jest.fn();
  const onPress = jest.fn();
  renderWithTheme(
    <StatusTile {...TILE_PROPS} onPress={onPress} onLog={onLog} />,
  );

  fireEvent.press(screen.getByRole("button", { name: "Log Feed" }));

  expect(onLog).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});

it("has no log button without onLog", () => {
  renderWithTheme(<StatusTile {...TILE_PROPS} onPress={jest.fn()} />);

  expect(screen.queryByRole("button", { name: "Log Feed" })).toBeNull();
});
