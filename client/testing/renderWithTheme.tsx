import { render } from "@testing-library/react-native";

import { DesignProvider } from "@/components/DesignProvider";
import { FormatterProvider } from "@/components/FormatterProvider";
import { OverlayProvider } from "@/components/OverlayProvider";
import { ServicesContext } from "@/hooks/contexts";
import { deviceAccessibility } from "@/services/accessibility";

const SERVICES = { accessibility: deviceAccessibility };

function Providers({ children }) {
  return (
    <ServicesContext value={SERVICES}>
      <DesignProvider preference="light">
        <FormatterProvider timeZone="America/New_York">
          <OverlayProvider>{children}</OverlayProvider>
        </FormatterProvider>
      </DesignProvider>
    </ServicesContext>
  );
}

export function renderWithTheme(element) {
  return render(element, { wrapper: Providers });
}
