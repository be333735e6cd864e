import { createContext, useEffect, useId } from "react";

import { useRequiredContext } from "@/hooks/contexts";

/** The ids of the mounted forms that hold unsaved input. */
export const UnsavedFormsContext = createContext<Set<string> | null>(null);

export function useUnsavedFormIds(): Set<string> {
  return useRequiredContext(UnsavedFormsContext, "UnsavedFormsContext");
}

/** While `hasUnsavedInput` is true, no link or notification switches the nest, which would close the calling form. */
export function useUnsavedInput(hasUnsavedInput: boolean): void {
  const formIds = useUnsavedFormIds();
  const formId = useId();

  useEffect(() => {
    if (!hasUnsavedInput) return;
    formIds.add(formId);
    return () => void formIds.delete(formId);
  }, [formId, formIds, hasUnsavedInput]);
}
