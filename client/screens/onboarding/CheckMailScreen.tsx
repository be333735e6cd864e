import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { LIMITS } from "@/constants/limits";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useSignIn, useSignInMail } from "@/hooks/useSignIn";
import { useToast } from "@/hooks/useToast";
import { normalizeCode } from "@/lib/typedCodes";
import type { ScreenProps } from "@/navigation/types";
import { CodeField } from "@/screens/onboarding/CodeField";
import { OnboardingStep } from "@/screens/onboarding/OnboardingStep";
import { useCountdown } from "@/screens/onboarding/useCountdown";

const RESEND_DELAY_SECONDS = 30;

export function CheckMailScreen({
  navigation,
  route,
}: ScreenProps<"CheckMail">): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation("onboarding");
  const getErrorMessage = useErrorMessage();
  const { showToast } = useToast();
  const signIn = useSignIn();
  const signInMail = useSignInMail();
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: { code: "" },
  });
  const canResend =
    remainingSeconds === 0 || hasErrorCode(signIn.error, "sign_in_expired");

  function showError(error: Error): void {
    const message = hasErrorCode(error, "sign_in_expired")
      ? t("checkMail.expired")
      : getErrorMessage(error);
    setError("code", { message });
  }

  const submit = handleSubmit(({ code }) => {
    if (signIn.isPending) return;
    signIn.mutate(
      { email, signInCode: normalizeCode(code) },
      { onError: showError },
    );
  });

  function resendMail(): void {
    signInMail.mutate(email, {
      onSuccess: () => {
        signIn.reset();
        reset();
        restartCountdown();
        showToast({ message: t("checkMail.resent") });
      },
      onError: showError,
    });
  }

  return (
    <OnboardingStep
      step="signIn"
      illustration="mail"
      title={t("checkMail.title")}
      message={t("checkMail.message", { email })}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t("checkMail.signIn")}
          busy={signIn.isPending}
          onPress={submit}
        />
      }
    >
      <CodeField
        control={control}
        label={t("checkMail.code")}
        hint={t("checkMail.hint", { minutes: LIMITS.signInLifetimeMinutes })}
        length={LIMITS.signInCodeLength}
        parseCode={normalizeCode}
        onSubmit={submit}
      />
      {canResend ? (
        <Button
          variant="text"
          size="small"
          label={t("checkMail.resend")}
          busy={signInMail.isPending}
          onPress={resendMail}
        />
      ) : (
        <AppText variant="secondary" color="textSecondary">
          {t("checkMail.resendIn", { seconds: remainingSeconds })}
        </AppText>
      )}
    </OnboardingStep>
  );
}
