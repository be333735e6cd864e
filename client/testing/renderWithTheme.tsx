import { render } from "@testing-library/react-native";

import { DesignProvider } from "@/components/DesignProvider";

function Providers({ children }) {
  return <DesignProvider preference="light">{children}</DesignProvider>;
}

export function renderWithTheme(element) {
  return render(element, { wrapper: Providers });
}
