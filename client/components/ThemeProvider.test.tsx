import { screen } from "@testing-library/react-native";

import { AppText } from "@/components/AppText";
import { ThemeProvider } from "@/components/ThemeProvider";
import { renderWithTheme } from "@/testing/renderWithTheme";

it.each([
  ["light", "#17211B"],
  ["dark", "#ECF1ED"],
])("colors text for the %s preference", (preference, expectedColor) => {
  renderWithTheme(
    <ThemeProvider preference={preference}>
      <AppText>Feed</AppText>
    </ThemeProvider>,
  );

  expect(screen.getByText("Feed")).toHaveStyle({ color: expectedColor });
});
