import LayoutGridIcon from "lucide-react-native/icons/layout-grid";
import ListIcon from "lucide-react-native/icons/list";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import type { WidgetName } from "@/lib/widgets/types";

const WIDGETS = [
  { name: "QuickLog", icon: LayoutGridIcon },
  { name: "RecentActivity", icon: ListIcon },
] as const;

export function HomeScreenSection(): ReactNode {
  const { t } = useTranslation("widgets");
  const { widgetBridge } = useServices();
  const { showToast } = useToast();
  const canRequestWidget = widgetBridge.canRequestWidget();

  async function requestWidget(name: WidgetName): Promise<void> {
    const isAccepted = await widgetBridge
      .requestWidget(name)
      .catch(() => false);
    if (!isAccepted)
      showToast({ tone: "info", message: t("homeScreen.addFailed") });
  }

  return (
    <ListGroup
      label={t("homeScreen.label")}
      footer={t(
        canRequestWidget ? "homeScreen.androidSteps" : "homeScreen.iosSteps",
      )}
    >
      {WIDGETS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`homeScreen.${name}.name`)}
          subtitle={t(`homeScreen.${name}.detail`)}
          trailing={
            canRequestWidget && (
              <IconButton
                icon={PlusIcon}
                label={t(`homeScreen.${name}.add`)}
                onPress={() => void requestWidget(name)}
              />
            )
          }
        />
      ))}
    </ListGroup>
  );
}
