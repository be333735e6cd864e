import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createTestWidgetBridge } from "@/testing/createTestWidgetBridge";
import { buildNest, buildSession, buildTracker } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";

function renderScreen({
  server = new FakeServer(),
  widgetBridge = createTestWidgetBridge(),
} = {}) {
  return renderApp({ server, services: { widgetBridge }, route: ["Widgets"] });
}

const pressButton = async (name) =>
  userEvent.press(await screen.findByRole("button", { name }));

describe("pinned trackers", () => {
  it("pins a tracker", async () => {
    const server = new FakeServer();
    server.handle("PATCH /trackers/{trackerId}", ({ body }) =>
      server.updateSnapshot({ trackers: [buildTracker(body)] }),
    );
    await renderScreen({ server });

    await userEvent.press(screen.getByRole("switch", { name: "Pin Feed" }));

    expect(await screen.findByText("In the quick log widget")).toBeVisible();
  });

  it("leaves the tracker unpinned when the request fails", async () => {
    const server = new FakeServer();
    server.refuse("PATCH /trackers/{trackerId}", 500, "internal_error");
    await renderScreen({ server });

    await userEvent.press(screen.getByRole("switch", { name: "Pin Feed" }));

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Pin Feed" })).not.toBeChecked();
  });

  it("disables the pins of a read-only nest", async () => {
    const nest = buildNest({ isPrimary: false });

    await renderScreen({ server: new FakeServer({ nest }) });

    expect(screen.getByRole("switch", { name: "Pin Feed" })).toBeDisabled();
  });
});

describe("home screen widgets", () => {
  it("asks a launcher that supports it to add the widget", async () => {
    const widgetBridge = createTestWidgetBridge("unsupported");
    widgetBridge.canRequestWidget.mockReturnValue(true);
    await renderScreen({ widgetBridge });

    await pressButton("Add the quick log widget");

    expect(widgetBridge.requestWidget).toHaveBeenCalledWith("QuickLog");
  });
});

describe("watch", () => {
  it("sends the session to the watch", async () => {
    const { services } = await renderScreen();

    await pressButton("Set up watch");

    expect(services.widgetBridge.connectWatch).toHaveBeenCalledWith(
      buildSession(),
    );
  });

  it("shows Connected once the watch confirms", async () => {
    const widgetBridge = createTestWidgetBridge("connecting");
    await renderScreen({ widgetBridge });
    await screen.findByText("Waiting for your watch");

    act(() => widgetBridge.onWatchStatusChange.mock.lastCall[0]("connected"));

    expect(screen.getByText("Connected")).toBeVisible();
  });

  it("reports a set-up that could not be sent", async () => {
    const widgetBridge = createTestWidgetBridge();
    widgetBridge.connectWatch.mockRejectedValue(new Error("inactive"));
    await renderScreen({ widgetBridge });

    await pressButton("Set up watch");

    expect(await screen.findByText(/couldn’t be reached/)).toBeOnTheScreen();
  });

  it("disconnects the watch only after a confirmation", async () => {
    const widgetBridge = createTestWidgetBridge("connected");
    await renderScreen({ widgetBridge });

    await pressButton("Disconnect watch");
    expect(widgetBridge.disconnectWatch).not.toHaveBeenCalled();
    await pressButton("Disconnect");

    await waitFor(() =>
      expect(widgetBridge.disconnectWatch).toHaveBeenCalled(),
    );
  });
});
