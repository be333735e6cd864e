import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TabHeader } from "@/components/TabHeader";
import { useOpenNestSwitcher } from "@/screens/nest/NestSwitcherProvider";

interface NestHeaderProps {
  name: string;
  trailing: ReactNode;
}

export function NestHeader({ name, trailing }: NestHeaderProps): ReactNode {
  const { t } = useTranslation("home");
  const openSwitcher = useOpenNestSwitcher();

  return (
    <TabHeader
      title={name}
      titleAction={{
        label: t("switchNest", { name }),
        onPress: openSwitcher,
      }}
      trailing={trailing}
    />
  );
}
