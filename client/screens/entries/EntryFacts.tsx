import ClockIcon from "lucide-react-native/icons/clock";
import HourglassIcon from "lucide-react-native/icons/hourglass";
import PencilIcon from "lucide-react-native/icons/pencil";
import UserIcon from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Entry } from "@/api/types";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { MINUTE_MS } from "@/lib/time/durations";

interface EntryFactsProps {
  entry: Entry;
}

const LOGGED_LATER_THRESHOLD_MS = 5 * MINUTE_MS;

export function EntryFacts({ entry }: EntryFactsProps): ReactNode {
  const { t } = useTranslation("entries");
  const { formatDateTime } = useFormatter();
  const { getAuthorName } = useEntryLabels();
  const now = useNow();
  const occurredAt = Date.parse(entry.occurredAt);
  const loggedAt = Date.parse(entry.loggedAt);
  const updatedAt = Date.parse(entry.updatedAt);

  return (
    <ListGroup>
      <ListRow
        icon={ClockIcon}
        title={t("detail.when")}
        value={formatDateTime(occurredAt, now)}
      />
      <ListRow
        icon={UserIcon}
        title={t("detail.who")}
        value={getAuthorName(entry)}
      />
      {loggedAt - occurredAt >= LOGGED_LATER_THRESHOLD_MS && (
        <ListRow
          icon={HourglassIcon}
          title={t("detail.loggedLater")}
          value={formatDateTime(loggedAt, now)}
        />
      )}
      {updatedAt > loggedAt && (
        <ListRow
          icon={PencilIcon}
          title={t("detail.edited")}
          value={formatDateTime(updatedAt, now)}
        />
      )}
    </ListGroup>
  );
}
