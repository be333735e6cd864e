import {
  requestPinWidget,
  requestWidgetUpdate,
} from "react-native-android-widget";

import { createAndroidWidgetBridge } from "@/services/androidWidgetBridge";
import { listTexts } from "@/testing/widgetTree";

import state from "../../targets/tests/fixtures/state.json";

jest.mock("react-native-android-widget", () => ({
  ...jest.requireActual("react-native-android-widget"),
  requestPinWidget: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

it("redraws both widgets with a published state", async () => {
  await createAndroidWidgetBridge().publishState(state);

  const firstTexts = requestWidgetUpdate.mock.calls.map(
    ([{ widgetName, renderWidget }]) =>
      listTexts(renderWidget({ widgetName, height: 200 }).light)[0],
  );
  expect(firstTexts).toEqual(["Feed · Biscuit", "Bottle · Ivy"]);
});

it("asks the launcher for a widget by its name", async () => {
  await createAndroidWidgetBridge().requestWidget("QuickLog");

  expect(requestPinWidget).toHaveBeenCalledWith({ widgetName: "QuickLog" });
});
