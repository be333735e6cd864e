import { useNavigation } from "@react-navigation/native";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Nest } from "@/api/types";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { useNests } from "@/hooks/useNests";
import { useSession } from "@/hooks/useSession";
import { NestSwitcherRow } from "@/screens/nest/NestSwitcherRow";

interface NestSwitcherSheetProps {
  onClose: () => void;
}

export function NestSwitcherSheet({
  onClose,
}: NestSwitcherSheetProps): ReactNode {
  const { t } = useTranslation("nest");
  const navigation = useNavigation();
  const { engine } = useSession();
  const nests = useNests();

  function selectNest(nest: Nest): void {
    onClose();
    void engine.selectNest(nest);
  }

  function openScreen(name: "CreateNest" | "JoinNest"): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet title={t("switcher.title")} onClose={onClose}>
      <ListGroup>
        {nests.map((nest) => (
          <NestSwitcherRow
            key={nest.id}
            nest={nest}
            onPress={() => selectNest(nest)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={PlusIcon}
          title={t("switcher.create")}
          onPress={() => openScreen("CreateNest")}
        />
        <ListRow
          icon={KeyRoundIcon}
          title={t("switcher.join")}
          onPress={() => openScreen("JoinNest")}
        />
      </ListGroup>
    </Sheet>
  );
}
