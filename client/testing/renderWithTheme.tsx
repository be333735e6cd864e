import { render } from "@testing-library/react-native";

import { DesignProvider } from "@/components/DesignProvider";
import { FormatterProvider } from "@/components/FormatterProvider";
import { OverlayProvider } from "@/components/OverlayProvider";

function Providers({ children }) {
  return (
    <DesignProvider preference="light">
      <FormatterProvider timeZone="America/New_York">
        <OverlayProvider>{children}</OverlayProvider>
      </FormatterProvider>
    </DesignProvider>
  );
}

export function renderWithTheme(element) {
  return render(element, { wrapper: Providers });
}
