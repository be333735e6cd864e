import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, type TextStyle } from "react-native";

import { AppText } from "@/components/AppText";

interface FieldErrorProps {
  message: string | undefined;
  align?: TextStyle["textAlign"];
}

/** An inline error, announced when it appears or changes. */
export function FieldError({ message, align }: FieldErrorProps): ReactNode {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="secondary" color="danger" align={align}>
      {message}
    </AppText>
  );
}
