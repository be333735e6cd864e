import { useNavigation } from "@react-navigation/native";
import { act, render, waitFor } from "@testing-library/react-native";
import { createRef, useImperativeHandle } from "react";
import { Animated } from "react-native";

import { App } from "@/App";
import { createTestRuntime } from "@/testing/createTestRuntime";
import { createTestServices } from "@/testing/createTestServices";
import { buildSession } from "@/testing/factories";
import { FakeServer } from "@/testing/FakeServer";

// On real timers, a slow machine would time out queries and fire the libraries' timers outside `act`.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
});

function NavigationHandle({ ref }) {
  const navigation = useNavigation();
  useImperativeHandle(ref, () => navigation);
  return null;
}

/**
 * Renders the whole app on its real stores, synced with `server`, and opens
 * `route` ([name, params]). `session: null` starts signed out.
 */
export async function renderApp({
  server = new FakeServer(),
  session = buildSession(),
  services: overrides = {},
  route = null,
} = {}) {
  // A finished tab transition sets state from a timer, which would be outside act().
  jest
    .spyOn(Animated, "parallel")
    .mockReturnValue({ start() {}, stop() {}, reset() {} });
  const services = { ...createTestServices(session), ...overrides };
  const runtime = createTestRuntime(server, services);
  const engine = (await runtime.restoreSession())?.engine;
  await engine?.syncAll();

  const navigation = createRef();
  render(
    <App services={services} runtime={runtime}>
      <NavigationHandle ref={navigation} />
    </App>,
  );
  await waitFor(() => expect(navigation.current?.isReady()).toBe(true));
  if (route) await act(async () => navigation.current.navigate(...route));
  return { server, services, runtime, engine, navigation: navigation.current };
}
