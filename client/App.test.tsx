import { render, screen } from "@testing-library/react-native";
import { hide as hideSplashScreen } from "expo-splash-screen";

import { App } from "@/App";
import { createTestRuntime } from "@/testing/createTestRuntime";
import { createTestServices } from "@/testing/createTestServices";
import { FakeServer } from "@/testing/FakeServer";
import { renderApp } from "@/testing/renderApp";
import { pressControl } from "@/testing/userActions";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

it("passes a chosen theme to the system", async () => {
  const setColorScheme = jest.fn();
  await renderApp({ services: { setColorScheme }, route: ["Account"] });

  await pressControl("Dark", "radio");

  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});

it("leaves the color scheme to the system by default", async () => {
  const setColorScheme = jest.fn();

  await renderApp({ services: { setColorScheme } });

  expect(setColorScheme).toHaveBeenLastCalledWith("unspecified");
});

describe("a failed start", () => {
  async function renderUntilError(services) {
    const runtime = createTestRuntime(new FakeServer(), services);
    render(<App services={services} runtime={runtime} />);
    await screen.findByText("Something went wrong");
  }

  function throwError() {
    throw new Error("Start failed");
  }

  beforeEach(() => {
    hideSplashScreen.mockClear();
    jest.spyOn(console, "error").mockImplementation(() => {});
  });
  afterEach(() => console.error.mockRestore());

  it("hides the splash screen when the session is unreadable", async () => {
    const services = createTestServices(null);
    services.sessionStore.load = throwError;

    await renderUntilError(services);

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it("hides the splash screen when the first screen throws", async () => {
    await renderUntilError({
      ...createTestServices(null),
      appleSignIn: { Button: throwError },
    });

    expect(hideSplashScreen).toHaveBeenCalled();
  });
});
