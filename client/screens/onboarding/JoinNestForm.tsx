import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import { Button } from "@/components/Button";
import { LIMITS } from "@/constants/limits";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useSession } from "@/hooks/useSession";
import { useToast } from "@/hooks/useToast";
import { formatCode, normalizeCode, parseInviteCode } from "@/lib/typedCodes";
import { CodeField } from "@/screens/onboarding/CodeField";
import { OnboardingStep } from "@/screens/onboarding/OnboardingStep";
import { useEnterNest } from "@/screens/onboarding/useEnterNest";

interface JoinNestFormProps {
  /** The code of the invite link that opened the screen. */
  linkCode: string | undefined;
}

export function JoinNestForm({ linkCode }: JoinNestFormProps): ReactNode {
  const { t } = useTranslation(["onboarding", "members"]);
  const getErrorMessage = useErrorMessage();
  const closeScreen = useCloseScreen();
  const { showToast } = useToast();
  const { api } = useSession();
  const { isOnboarding, enterNest } = useEnterNest();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: {
      code: linkCode ? formatCode(normalizeCode(linkCode)) : "",
    },
  });

  function describeError(error: Error): string {
    if (hasErrorCode(error, "not_found")) return t("joinNest.unknownCode");
    if (hasErrorCode(error, "limit_reached"))
      return t("members:full", { limit: LIMITS.membersPerNest });
    return getErrorMessage(error);
  }

  const joinNest = useMutation({
    mutationFn: (code: string) =>
      api.post("/invites/{code}/accept", { path: { code } }),
    onSuccess: async (nest) => {
      await enterNest(nest);
      showToast({ message: t("joinNest.joined", { name: nest.name }) });
    },
    onError: (error) => setError("code", { message: describeError(error) }),
  });
  const submit = handleSubmit(({ code }) =>
    joinNest.mutate(parseInviteCode(code)),
  );

  return (
    <OnboardingStep
      step={isOnboarding ? "nest" : undefined}
      title={linkCode ? t("joinNest.invitedTitle") : t("joinNest.title")}
      message={linkCode ? t("joinNest.invitedMessage") : t("joinNest.message")}
      onBack={closeScreen}
      footer={
        <Button
          label={t("joinNest.submit")}
          busy={joinNest.isPending}
          onPress={submit}
        />
      }
    >
      <CodeField
        control={control}
        label={t("joinNest.code")}
        hint={linkCode ? undefined : t("joinNest.hint")}
        length={LIMITS.inviteCodeLength}
        parseCode={parseInviteCode}
        autoFocus={!linkCode}
        onSubmit={submit}
      />
    </OnboardingStep>
  );
}
