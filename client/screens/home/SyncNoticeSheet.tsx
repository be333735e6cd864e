import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { useSessionState } from "@/hooks/useSession";
import { useSyncState } from "@/hooks/useSyncState";

/** Reports what sync took from the user. It sits above the navigator, since losing the only nest also closes Home. */
export function SyncNoticeSheet(): ReactNode {
  const { t } = useTranslation("home");
  const { session } = useSessionState();
  const notice = useSyncState(({ notices }) => notices[0]);
  if (!notice || !session) return null;

  const dismissNotice = () => session.engine.dismissNotice(notice);
  const isNestLost = notice.type === "nestLost";

  return (
    <Sheet
      title={t(`notices.${notice.type}.title`)}
      subtitle={(isNestLost && notice.nestName) || undefined}
      onClose={dismissNotice}
      footer={<Button label={t("notices.dismiss")} onPress={dismissNotice} />}
    >
      <AppText>{t(`notices.${notice.type}.message`)}</AppText>
      {isNestLost && notice.unsentEntryCount > 0 && (
        <AppText variant="label">
          {t("notices.nestLost.unsent", { count: notice.unsentEntryCount })}
        </AppText>
      )}
    </Sheet>
  );
}
