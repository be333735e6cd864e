import { createContext } from "react";

import { useRequiredContext } from "@/hooks/contexts";
import type { Formatter } from "@/lib/format/createFormatter";

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, "FormatterContext");
}
