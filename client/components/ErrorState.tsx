import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";

interface ErrorStateProps {
  isOffline?: boolean;
  title?: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  isOffline = false,
  title,
  message,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const cause = isOffline ? "noConnection" : "loadFailed";
  return (
    <EmptyState
      illustration={isOffline ? "offline" : "error"}
      title={title ?? t(`${cause}.title`)}
      message={message ?? t(`${cause}.message`)}
      action={{ label: t("retry"), onPress: onRetry, busy: isRetrying }}
    />
  );
}
