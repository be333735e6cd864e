import { screen } from "@testing-library/react-native";

import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { pressControl } from "@/testing/userActions";

async function completeTour() {
  await pressControl("Next");
  await pressControl("Next");
  await pressControl("Next");
  await pressControl("Next");
  await pressControl("Get started");
}

it("is labelled as a sample", async () => {
  await renderApp({ session: null, route: ["Tour"] });

  expect(screen.getByText("Sample")).toBeOnTheScreen();
});

it("moves to the next page", async () => {
  await renderApp({ session: null, route: ["Tour"] });

  await pressControl("Next");

  expect(screen.getByLabelText("Page 2 of 5")).toBeOnTheScreen();
});

it("sends no request", async () => {
  const { server } = await renderApp({ session: null, route: ["Tour"] });

  await completeTour();

  expect(server.requests).toEqual([]);
});

it("returns a signed-in user to onboarding", async () => {
  const { navigation } = await renderApp({
    server: new FakeServer({ nest: null }),
    route: ["Tour"],
  });

  await completeTour();

  expect(navigation.getCurrentRoute().name).toBe("Start");
});
