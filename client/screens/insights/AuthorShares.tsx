import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { TrackerColor } from "@/api/types";
import { ShareBar } from "@/components/charts/ShareBar";
import { useFormatter } from "@/hooks/useFormatter";
import type { AuthorShare } from "@/lib/insights/authorShares";
import { joinLabels } from "@/lib/joinLabels";

interface AuthorSharesProps {
  shares: readonly AuthorShare[];
  color: TrackerColor;
}

/** More tints of one colour cannot be told apart. */
const MAX_SEGMENT_COUNT = 4;

export function AuthorShares({ shares, color }: AuthorSharesProps): ReactNode {
  const { t } = useTranslation("insights");
  const { formatAuthorName, formatPercent } = useFormatter();

  function buildSegment(
    name: string,
    fraction: number,
  ): { label: string; fraction: number } {
    const percent =
      fraction < 0.01 ? t("shares.underOnePercent") : formatPercent(fraction);
    return { label: t("shares.share", { name, percent }), fraction };
  }

  const namedCount =
    shares.length > MAX_SEGMENT_COUNT ? MAX_SEGMENT_COUNT - 1 : shares.length;
  const otherFraction = shares
    .slice(namedCount)
    .reduce((sum, share) => sum + share.fraction, 0);
  const segments = [
    ...shares
      .slice(0, namedCount)
      .map((share) =>
        buildSegment(formatAuthorName(share.authorName), share.fraction),
      ),
    ...(otherFraction > 0
      ? [buildSegment(t("shares.others"), otherFraction)]
      : []),
  ];
  const summary = t("shares.summary", {
    shares: joinLabels(...segments.map((segment) => segment.label)),
  });
  return <ShareBar shares={segments} color={color} summary={summary} />;
}
