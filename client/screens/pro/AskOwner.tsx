import SendIcon from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { useTextSharing } from "@/hooks/useTextSharing";
import { PaywallLayout } from "@/screens/pro/PaywallLayout";

interface AskOwnerProps {
  nestName: string;
  ownerName: string;
}

/** A member's own plan would not unlock this nest, so none is offered. */
export function AskOwner({ nestName, ownerName }: AskOwnerProps): ReactNode {
  const { t } = useTranslation("pro");
  const { shareText } = useTextSharing();
  const names = { nest: nestName, owner: ownerName };

  return (
    <PaywallLayout
      title={t("askOwner.title", names)}
      message={t("askOwner.message", names)}
      footer={
        <Button
          icon={SendIcon}
          label={t("askOwner.action")}
          onPress={() => shareText(t("askOwner.request", names))}
        />
      }
    />
  );
}
