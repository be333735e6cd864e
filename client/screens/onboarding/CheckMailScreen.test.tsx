import { act, screen } from "@testing-library/react-native";

import { buildSession } from "@/testing/factories";
import { renderApp } from "@/testing/renderApp";
import { fillField, pressControl } from "@/testing/userActions";

function renderCheckMail() {
  return renderApp({
    session: null,
    route: ["CheckMail", { email: "alex@example.com" }],
  });
}

async function submitCode(code) {
  await fillField("Sign-in code", code);
  await pressControl("Sign in");
}

it("signs in with a code typed in lower case with a hyphen", async () => {
  const { server } = await renderCheckMail();
  server.handle("POST /auth/verify", () => buildSession({ displayName: null }));

  await submitCode("7k2m-9qxd");

  expect(await screen.findByText("What should we call you?")).toBeOnTheScreen();
  expect(server.getRequests("POST /auth/verify")[0].body).toEqual({
    email: "alex@example.com",
    signInCode: "7K2M9QXD",
  });
});

it("spends no attempt on an incomplete code", async () => {
  const { server } = await renderCheckMail();

  await submitCode("7K2M");

  expect(await screen.findByText(/has 8 letters/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

it("explains a wrong code", async () => {
  const { server } = await renderCheckMail();
  server.refuse("POST /auth/verify", 400, "sign_in_code_incorrect");

  await submitCode("7K2M9QXD");

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

it("resends at once after the code has expired", async () => {
  const { server } = await renderCheckMail();
  server.refuse("POST /auth/verify", 400, "sign_in_expired");
  server.handle("POST /auth/magic-link", () => "");
  await submitCode("7K2M9QXD");

  await pressControl("Send a new e-mail");

  expect(await screen.findByText(/is on its way/)).toBeOnTheScreen();
  expect(screen.queryByText(/This code has expired/)).toBeNull();
});

it("allows a resend after 30 seconds", async () => {
  await renderCheckMail();

  act(() => jest.advanceTimersByTime(29_000));
  expect(screen.queryByLabelText("Send a new e-mail")).toBeNull();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByLabelText("Send a new e-mail")).toBeEnabled();
});
