import { screen, waitFor } from "@testing-library/react-native";

import { buildNest } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

const route = ["CreateNest"];

async function submitName(name) {
  await fillField("Nest name", name);
  await pressControl("Create nest");
}

it("creates the first nest in the device's time zone and opens it", async () => {
  const { server } = await renderApp({
    server: new FakeServer({ nest: null }),
    route,
  });
  server.handle("POST /nests", ({ body }) => {
    server.updateSnapshot({ nest: buildNest(body) });
    return server.snapshot.nest;
  });

  await submitName("Home");

  expect(await screen.findByLabelText("Nest")).toBeOnTheScreen();
  expect(server.snapshot.nest).toMatchObject({
    name: "Home",
    timezone: "America/New_York",
  });
});

it("sends the same id when a failed request is repeated", async () => {
  const { server } = await renderApp({ route });
  server.refuse("POST /nests", 503, "service_unavailable");

  await submitName("Cabin");
  await screen.findByText(/unavailable right now/);
  await pressControl("Create nest");

  const [first, second] = server.getRequests("POST /nests");
  expect(second.body.id).toBe(first.body.id);
});

it("opens the Paywall at the free limit", async () => {
  const { server, navigation } = await renderApp({ route });
  server.refuse("POST /nests", 402, "pro_required");

  await submitName("Cabin");

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: "Paywall",
      params: { feature: "nests" },
    }),
  );
});

it("names the Pro limit", async () => {
  const { server } = await renderApp({ route });
  server.refuse("POST /nests", 409, "limit_reached");

  await submitName("Cabin");

  expect(await screen.findByText(/up to 10 nests/)).toBeOnTheScreen();
});

it("proposes a name for the first nest", async () => {
  await renderApp({ server: new FakeServer({ nest: null }), route });

  expect(screen.getByLabelText("Nest name")).toHaveDisplayValue("Home");
});

it("saves a name that was changed after a lost response", async () => {
  const { server } = await renderApp({ route });
  server.refuse("POST /nests", 503, "service_unavailable");
  await submitName("Cabin");
  await screen.findByText(/unavailable right now/);
  server.handle("POST /nests", () => buildNest({ name: "Cabin" }));
  server.handle("PATCH /nests/{nestId}", ({ body }) => buildNest(body));

  await submitName("Lake house");

  await screen.findByLabelText("Nest");
  expect(server.getRequests("PATCH /nests/{nestId}")).toMatchObject([
    { body: { name: "Lake house" } },
  ]);
});
