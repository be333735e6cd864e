import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import type { Checkout } from "@/screens/pro/useCheckout";

const TONE_BY_OUTCOME = {
  cancelled: "neutral",
  nothingToRestore: "neutral",
  unconfirmed: "warning",
  purchaseFailed: "danger",
  restoreFailed: "danger",
} as const;

export function CheckoutNotice({
  outcome,
}: Pick<Checkout, "outcome">): ReactNode {
  const { t } = useTranslation("pro");
  if (!outcome || outcome === "activated") return null;
  return (
    <Banner tone={TONE_BY_OUTCOME[outcome]} message={t(`outcome.${outcome}`)} />
  );
}
