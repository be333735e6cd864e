import { useTranslation } from "react-i18next";

import type { Nest } from "@/api/types";
import { useSessionState } from "@/hooks/useSession";
import { useToast } from "@/hooks/useToast";
import { useUnsavedFormIds } from "@/hooks/useUnsavedInput";

/**
 * Returns the function that makes `nest` current for a link or notification. If that would
 * discard a form's input, it says so in a toast and resolves to `false`.
 */
export function useNestSwitch(): (nest: Nest) => Promise<boolean> {
  const { t } = useTranslation();
  const { session } = useSessionState();
  const { showToast } = useToast();
  const unsavedFormIds = useUnsavedFormIds();

  return async (nest) => {
    if (!session) return false;
    const { currentNestId } = session.engine.store.getState();
    if (nest.id !== currentNestId && unsavedFormIds.size > 0) {
      showToast({
        tone: "info",
        message: t("nestSwitchBlocked", { name: nest.name }),
      });
      return false;
    }
    await session.engine.selectNest(nest);
    return true;
  };
}
