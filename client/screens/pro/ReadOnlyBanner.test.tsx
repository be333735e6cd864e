import { screen, waitFor } from "@testing-library/react-native";

import { buildNest } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { createStoreServices } from "@/testing/proHelpers";
import { renderApp } from "@/testing/renderApp";
import { pressControl } from "@/testing/userActions";

function renderReadOnlyNest(route) {
  const server = new FakeServer({ nest: buildNest({ isPrimary: false }) });
  return renderApp({ server, route, services: createStoreServices(server) });
}

it.each([
  ["Main", { screen: "Trackers" }],
  ["Main", { screen: "Nest" }],
  ["NestSettings", undefined],
  ["Subjects", undefined],
])("is shown on %s %j", async (name, params) => {
  await renderReadOnlyNest([name, params]);

  expect(await screen.findByText("This nest is read-only")).toBeOnTheScreen();
});

it("disappears after a renewal", async () => {
  await renderReadOnlyNest();

  await pressControl("Renew Pro");
  await pressControl("Purchase");

  await screen.findByRole("button", { name: "Quick log" });
  await waitFor(() =>
    expect(screen.queryByText("This nest is read-only")).toBeNull(),
  );
});
