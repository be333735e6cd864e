import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { LIMITS } from "@/constants/limits";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useRenameUser } from "@/hooks/useRenameUser";
import { useSignOut } from "@/hooks/useSignOut";
import { OnboardingStep } from "@/screens/onboarding/OnboardingStep";
import { NameField } from "@/screens/shared/NameField";

export function DisplayNameScreen(): ReactNode {
  const { t } = useTranslation(["onboarding", "account", "common"]);
  const getErrorMessage = useErrorMessage();
  const signOut = useSignOut();
  const renameUser = useRenameUser();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { name: "" },
  });

  const submit = handleSubmit(({ name }) =>
    renameUser.mutate(name.trim(), {
      onError: (error) => setError("name", { message: getErrorMessage(error) }),
    }),
  );

  return (
    <OnboardingStep
      step="name"
      title={t("displayName.title")}
      message={t("displayName.message")}
      footer={
        <Button
          label={t("common:continue")}
          busy={renameUser.isPending}
          onPress={submit}
        />
      }
    >
      <NameField
        control={control}
        name="name"
        label={t("account:name")}
        maxLength={LIMITS.displayNameMaxLength}
        autoFocus
        autoComplete="given-name"
        onSubmit={submit}
      />
      <Button
        variant="text"
        size="small"
        label={t("displayName.wrongAccount")}
        onPress={signOut}
      />
    </OnboardingStep>
  );
}
