import { useMutation } from "@tanstack/react-query";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { IconCircle } from "@/components/IconCircle";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useToast } from "@/hooks/useToast";

interface ConfirmRequestSheetProps {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  intent?: "default" | "destructive";
  /** Shown as a toast once `sendRequest` has succeeded. */
  successMessage?: string;
  sendRequest: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before a request, and stays open with the reason if it fails. */
export function ConfirmRequestSheet({
  icon,
  intent = "destructive",
  successMessage,
  sendRequest,
  onClose,
  ...text
}: ConfirmRequestSheetProps): ReactNode {
  const getErrorMessage = useErrorMessage();
  const { showToast } = useToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      await sendRequest();
      onClose();
      if (successMessage) showToast({ message: successMessage });
    },
  });
  return (
    <ConfirmSheet
      {...text}
      icon={
        <IconCircle
          icon={icon}
          color={intent === "destructive" ? "#C0362C" : undefined}
          size={72}
        />
      }
      intent={intent}
      busy={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate()}
      onCancel={onClose}
    />
  );
}
