import { fireEvent, screen } from "@testing-library/react-native";

import { AppText } from "@/components/AppText";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { renderWithTheme } from "@/testing/renderWithTheme";

const Content = jest.fn();

beforeEach(() => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  Content.mockImplementation(() => {
    throw new Error("Render failed");
  });
});

it("shows an error screen after a render error", () => {
  renderWithTheme(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  expect(
    screen.getByRole("heading", { name: "Something went wrong" }),
  ).toBeOnTheScreen();
});

it("renders its children again on retry", () => {
  renderWithTheme(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <AppText>Feed</AppText>);

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(screen.getByText("Feed")).toBeOnTheScreen();
});
