import { FlashList } from "@shopify/flash-list";
import { screen } from "@testing-library/react-native";

import { EntryRow } from "@/components/EntryRow";
import { buildTracker } from "@/testing/factories";
import { renderWithTheme } from "@/testing/renderWithTheme";

const ROW_PROPS = {
  tracker: buildTracker({ kind: "number" }),
  title: "Bottle · Ivy",
  caption: "Sam · just now",
  position: "only",
};

it.each([
  ["pending", "waiting to sync"],
  ["failed", "not synced"],
  ["duplicate", "possible duplicate"],
])("shows the %s status in words", (status, expectedText) => {
  renderWithTheme(<EntryRow {...ROW_PROPS} status={status} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("announces its whole content as one label", () => {
  renderWithTheme(
    <EntryRow
      {...ROW_PROPS}
      value="120 ml"
      note="Slowly"
      status="pending"
      onPress={jest.fn()}
    />,
  );

  expect(screen.getByRole("button")).toHaveAccessibleName(
    "Bottle · Ivy, 120 ml, Sam · just now, Slowly, waiting to sync",
  );
});

it("renders inside a FlashList", async () => {
  renderWithTheme(
    <FlashList
      data={[ROW_PROPS]}
      renderItem={({ item }) => <EntryRow {...item} />}
    />,
  );

  expect(await screen.findByText("Bottle · Ivy")).toBeOnTheScreen();
});
