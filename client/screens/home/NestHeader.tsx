import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { TabHeader } from "@/components/TabHeader";
import { NestSwitcherSheet } from "@/screens/nest/NestSwitcherSheet";

interface NestHeaderProps {
  name: string;
  trailing: ReactNode;
}

export function NestHeader({ name, trailing }: NestHeaderProps): ReactNode {
  const { t } = useTranslation("home");
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <>
      <TabHeader
        title={name}
        titleAction={{
          label: t("switchNest", { name }),
          onPress: () => setIsSwitcherOpen(true),
        }}
        trailing={trailing}
      />
      <NestSwitcherSheet
        isOpen={isSwitcherOpen}
        onClose={() => setIsSwitcherOpen(false)}
      />
    </>
  );
}
