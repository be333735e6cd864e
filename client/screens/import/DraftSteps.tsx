import { usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { DiscardSheet } from "@/components/DiscardSheet";
import { useUnsavedInput } from "@/hooks/useUnsavedInput";
import { ColumnsStep } from "@/screens/import/ColumnsStep";
import { ReviewStep } from "@/screens/import/ReviewStep";
import type { CsvImport, ImportDraft } from "@/screens/import/types";

interface DraftStepsProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
  onConfirmed: (csvImport: CsvImport) => void;
  onDiscard: () => void;
}

/** The two steps between the upload and the confirmation. Android's back button goes back one step. */
export function DraftSteps({
  draft,
  onChange,
  onConfirmed,
  onDiscard,
}: DraftStepsProps): ReactNode {
  const [isReviewing, setIsReviewing] = useState(false);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const hasUnsavedInput = Object.keys(draft.settings).length > 0;
  useUnsavedInput(hasUnsavedInput);

  function returnToPreviousStep(): void {
    if (isReviewing) setIsReviewing(false);
    else if (hasUnsavedInput) setIsDiscardOpen(true);
    else onDiscard();
  }
  usePreventRemove(true, returnToPreviousStep);

  if (isReviewing) {
    return (
      <ReviewStep
        draft={draft}
        onConfirmed={onConfirmed}
        onBack={returnToPreviousStep}
      />
    );
  }
  return (
    <>
      <ColumnsStep
        draft={draft}
        onChange={onChange}
        onContinue={() => setIsReviewing(true)}
        onBack={returnToPreviousStep}
      />
      <DiscardSheet
        visible={isDiscardOpen}
        onDiscard={onDiscard}
        onCancel={() => setIsDiscardOpen(false)}
      />
    </>
  );
}
