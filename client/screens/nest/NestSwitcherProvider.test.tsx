import { screen } from "@testing-library/react-native";

import { advanceTime } from "@/testing/fakeClock";
import { renderApp } from "@/testing/renderApp";
import { createTwoNestServer } from "@/testing/twoNestServer";
import { pressControl } from "@/testing/userActions";

it("stays open when the current nest finishes loading", async () => {
  const server = createTwoNestServer();
  server.refuse("GET /nests/nest-1", 503, "internal_error");
  await renderApp({ server });
  await pressControl(/switch nest/i);
  server.removeLastHandler();

  await advanceTime(5_000);

  expect(screen.getByRole("radio", { name: /^Cabin/ })).toBeVisible();
});
