import { act, screen } from "@testing-library/react-native";

import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

async function openRenameSheet() {
  const app = await renderApp({ route: ["NestSettings"] });
  await pressControl(/^Nest name/);
  return app;
}

function openTrackerLink(navigation) {
  return act(async () =>
    navigation.navigate("TrackerDetail", { trackerId: "tracker-1" }),
  );
}

it("hides a sheet while a link's screen covers its screen", async () => {
  const { navigation } = await openRenameSheet();

  await openTrackerLink(navigation);

  expect(screen.queryByText("Rename nest")).toBeNull();
});

it("restores the sheet with its input when its screen returns", async () => {
  const { navigation } = await openRenameSheet();
  await fillField("Nest name", "Cabin");
  await openTrackerLink(navigation);

  await act(async () => navigation.goBack());

  expect(screen.getByLabelText("Nest name")).toHaveDisplayValue("Cabin");
});
