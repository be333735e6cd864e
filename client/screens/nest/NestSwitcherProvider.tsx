import { createContext, type ReactNode, useState } from "react";

import { useRequiredContext } from "@/hooks/contexts";
import { NestSwitcherSheet } from "@/screens/nest/NestSwitcherSheet";

interface NestSwitcherProviderProps {
  children: ReactNode;
}

const OpenSwitcherContext = createContext<(() => void) | null>(null);

/** Holds the switcher outside `children`, so that it stays open when a loaded nest replaces its skeleton. */
export function NestSwitcherProvider({
  children,
}: NestSwitcherProviderProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <OpenSwitcherContext value={() => setIsOpen(true)}>
      {children}
      {isOpen && <NestSwitcherSheet onClose={() => setIsOpen(false)} />}
    </OpenSwitcherContext>
  );
}

export function useOpenNestSwitcher(): () => void {
  return useRequiredContext(OpenSwitcherContext, "OpenSwitcherContext");
}
