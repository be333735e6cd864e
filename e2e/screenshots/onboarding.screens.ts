import { captureScreen } from "../support/captureScreen";
import { pressButton } from "../support/controls";
import { runSql } from "../support/database";
import { goOffline } from "../support/device";
import {
  requestSignInMail,
  submitDisplayName,
  submitSignInCode,
} from "../support/onboarding";
import { expect, test } from "../support/test";
import { createEmailAddress, createUser } from "../support/users";

test("onboarding steps", async ({ openDevice }) => {
  const page = await openDevice();
  await expect(page.getByText("Biscuit is fed")).toBeVisible();
  await captureScreen(page, "onboarding-welcome");

  const { code } = await requestSignInMail(page, createEmailAddress());
  await captureScreen(page, "onboarding-code");
  await submitSignInCode(page, "AAAA-AAAA");
  await expect(page.getByText("That code isn’t right")).toBeVisible();
  await captureScreen(page, "onboarding-code-wrong");

  await submitSignInCode(page, code);
  await expect(page.getByText("What should we call you?")).toBeVisible();
  await captureScreen(page, "onboarding-name");
  await submitDisplayName(page, "Alex");
  await expect(page.getByText("Welcome, Alex")).toBeVisible();
  await captureScreen(page, "onboarding-start");

  await page.getByRole("button", { name: "Create a nest" }).click();
  await page.getByRole("textbox", { name: "Nest name" }).fill("Maple Street");
  await captureScreen(page, "onboarding-create-nest");
  await page.getByRole("button", { name: "Back" }).click();

  await page.getByRole("button", { name: "Join a nest" }).click();
  await captureScreen(page, "onboarding-join");
  await page.goto("/join/7K2M9QXD");
  await page.getByRole("button", { name: "Join nest" }).click();
  await expect(page.getByText("There’s no invite")).toBeVisible();
  await captureScreen(page, "onboarding-join-unknown");
});

test("sign-in notices", async ({ openDevice }) => {
  const page = await openDevice({ path: "/join/7K2M9QXD" });
  await expect(page.getByText("You’ve been invited")).toBeVisible();
  await captureScreen(page, "onboarding-welcome-invited");

  const address = createEmailAddress();
  const { code, link } = await requestSignInMail(page, address);
  runSql(
    "UPDATE sign_in_requests SET expires_at = now() WHERE email = %s",
    address,
  );
  await submitSignInCode(page, code);
  await expect(page.getByText("This code has expired")).toBeVisible();
  await captureScreen(page, "onboarding-code-expired");

  const path = new URL(link).pathname;
  await page.goto(path);
  await expect(page.getByText("This link no longer works")).toBeVisible();
  await captureScreen(page, "onboarding-link-expired");
  await goOffline(page);
  await page.reload();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "onboarding-link-offline");

  const user = await createUser("Alex");
  const signedInPage = await openDevice({ user, path });
  await expect(signedInPage.getByText("already signed in")).toBeVisible();
  await captureScreen(signedInPage, "onboarding-link-signed-in");
  await user.api.delete("/auth/sessions");
  await signedInPage.goto("/");
  await expect(signedInPage.getByText("been signed out")).toBeVisible();
  await captureScreen(signedInPage, "onboarding-welcome-expired");
});

test("sign-in in progress and refused", async ({ openDevice }) => {
  const page = await openDevice({ devSettings: { appleSignIn: "failure" } });
  await expect(page.getByText("Continue with Apple")).toBeVisible();
  await captureScreen(page, "onboarding-welcome-apple");
  await pressButton(page, "Continue with Apple");
  await expect(page.getByText("with Apple didn’t work")).toBeVisible();
  await captureScreen(page, "onboarding-welcome-apple-failed");

  await page.reload();
  await page.getByRole("textbox", { name: "E-mail address" }).fill("alex@");
  await pressButton(page, "E-mail me a sign-in link");
  await captureScreen(page, "onboarding-welcome-invalid");

  const { link } = await requestSignInMail(page, createEmailAddress());
  await page.route("**/auth/verify", () => {});
  await page.goto(new URL(link).pathname);
  await expect(page.getByText("Signing you in…")).toBeVisible();
  await captureScreen(page, "onboarding-link-verifying");
});
