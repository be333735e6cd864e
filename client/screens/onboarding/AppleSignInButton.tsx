import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useRuntime } from "@/hooks/useSession";
import { useTheme } from "@/hooks/useTheme";
import { validateDisplayName } from "@/lib/validation";
import type { AppleSignIn } from "@/services/appleSignIn";

interface AppleSignInButtonProps {
  appleSignIn: AppleSignIn;
}

export function AppleSignInButton({
  appleSignIn,
}: AppleSignInButtonProps): ReactNode {
  const { t } = useTranslation("onboarding");
  const getErrorMessage = useErrorMessage();
  const { scheme } = useTheme();
  const runtime = useRuntime();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const credential = await appleSignIn.requestCredential();
      if (!credential) return;
      const { givenName, ...proof } = credential;
      // Without a usable name, the next step asks for one.
      const displayName =
        givenName && !validateDisplayName(givenName) ? givenName : undefined;
      await runtime.signIn(
        await runtime.publicApi.post("/auth/apple", {
          body: { ...proof, displayName },
        }),
      );
    },
  });

  if (isPending) {
    return (
      <Button
        variant="outline"
        busy
        label={t("link.verifying")}
        onPress={mutate}
      />
    );
  }
  return (
    <>
      <appleSignIn.Button scheme={scheme} onPress={() => mutate()} />
      {error && (
        <FieldError
          align="center"
          message={
            hasErrorCode(error, "unreachable", "rate_limited")
              ? getErrorMessage(error)
              : t("welcome.appleFailed")
          }
        />
      )}
    </>
  );
}
