import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { DiscardSheet } from "@/components/DiscardSheet";
import { EditorHeader } from "@/components/EditorHeader";
import { Screen } from "@/components/Screen";
import { SPACING } from "@/constants/theme";
import { useUnsavedInput } from "@/hooks/useUnsavedInput";

interface EditorScreenProps {
  title: string;
  saveLabel?: string;
  /** Leaving then asks first, by the close button and by Android's back button. */
  isDirty: boolean;
  isSaving: boolean;
  /** The editor's work is finished, and it closes without asking. */
  isDone: boolean;
  /** Why the last save failed. It stays below the header, wherever the form is scrolled. */
  error?: string;
  onSave: () => void;
  /** Replaces going back when `isDone`. */
  onDone?: () => void;
  children: ReactNode;
}

export function EditorScreen({
  title,
  saveLabel,
  isDirty,
  isSaving,
  isDone,
  error,
  onSave,
  onDone,
  children,
}: EditorScreenProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const hasUnsavedInput = isDirty && !isDone;
  useUnsavedInput(hasUnsavedInput);
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    setBlockedAction(data.action),
  );

  const handleDone = useEffectEvent(() =>
    onDone ? onDone() : navigation.goBack(),
  );
  useEffect(() => {
    if (isDone) handleDone();
  }, [isDone]);

  function discardInput(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Screen
      header={
        <>
          <EditorHeader
            title={title}
            saveLabel={saveLabel}
            isSaving={isSaving || isDone}
            onClose={navigation.goBack}
            onSave={onSave}
          />
          {error ? (
            <View style={styles.error}>
              <Banner tone="danger" message={error} />
            </View>
          ) : null}
        </>
      }
    >
      {children}
      <DiscardSheet
        visible={blockedAction !== null}
        onDiscard={discardInput}
        onCancel={() => setBlockedAction(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
