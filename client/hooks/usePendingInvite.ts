// The code of an invite link that was opened before sign-in. It is in storage because the
// system may end the app while the user is reading the sign-in mail.
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useServices";
import type { KeyValueStorage } from "@/services/keyValueStorage";
import { tolerateFailure } from "@/sync/tolerateFailure";

const STORAGE_KEY = "pendingInviteCode";

export async function savePendingInvite(
  storage: KeyValueStorage,
  code: string,
): Promise<void> {
  await tolerateFailure(
    "store the invite code",
    storage.setItem(STORAGE_KEY, code),
  );
}

/** Reads the pending code whenever the screen gains focus. */
export function usePendingInviteCode(): string | null {
  const { storage } = useServices();
  const isFocused = useIsFocused();
  const [code, setCode] = useState<string | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    void tolerateFailure(
      "read the invite code",
      storage.getItem(STORAGE_KEY).then(setCode),
    );
  }, [isFocused, storage]);

  return code;
}

/** Opens the pending invite once. For the first screen that a named user sees. */
export function useOpenPendingInvite(): void {
  const { storage } = useServices();
  const navigation = useNavigation();
  const code = usePendingInviteCode();

  useEffect(() => {
    if (code === null) return;
    navigation.navigate("JoinNest", { code });
    void tolerateFailure(
      "clear the invite code",
      storage.removeItem(STORAGE_KEY),
    );
  }, [code, navigation, storage]);
}
