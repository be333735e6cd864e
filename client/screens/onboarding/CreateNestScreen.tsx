import { useMutation } from "@tanstack/react-query";
import { useCalendars } from "expo-localization";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import type { Nest } from "@/api/types";
import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { LIMITS } from "@/constants/limits";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { usePaywall } from "@/hooks/usePaywall";
import { useRetryableCreate } from "@/hooks/useRetryableCreate";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { getDefaultTimeZone } from "@/lib/time/timeZones";
import { TimeZoneRow } from "@/screens/nest/TimeZoneRow";
import { OnboardingStep } from "@/screens/onboarding/OnboardingStep";
import { useEnterNest } from "@/screens/onboarding/useEnterNest";
import { NameField } from "@/screens/shared/NameField";

export function CreateNestScreen(): ReactNode {
  const { t } = useTranslation(["onboarding", "nest"]);
  const getErrorMessage = useErrorMessage();
  const closeScreen = useCloseScreen();
  const openPaywall = usePaywall();
  const { createId } = useServices();
  const { api } = useSession();
  const { isOnboarding, enterNest } = useEnterNest();
  const [calendar] = useCalendars();
  const [id] = useState(createId);
  const [timezone, setTimezone] = useState(() =>
    getDefaultTimeZone(calendar.timeZone),
  );
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { name: isOnboarding ? t("createNest.defaultName") : "" },
  });

  function handleError(error: Error, name: string): void {
    if (hasErrorCode(error, "pro_required")) {
      openPaywall("nests", () => createNest.mutate(name));
      return;
    }
    const message = hasErrorCode(error, "limit_reached")
      ? t("createNest.limitReached", { limit: LIMITS.nestsPerProUser })
      : getErrorMessage(error);
    setError("name", { message });
  }

  const sendNest = useRetryableCreate({
    sendCreate: (fields: Pick<Nest, "name" | "timezone">) =>
      api.post("/nests", { body: { ...fields, id } }),
    sendUpdate: (body) =>
      api.patch("/nests/{nestId}", { path: { nestId: id }, body }),
  });
  const createNest = useMutation({
    mutationFn: (name: string) => sendNest({ name, timezone }),
    onSuccess: enterNest,
    onError: handleError,
  });
  const submit = handleSubmit(({ name }) => createNest.mutate(name.trim()));

  return (
    <OnboardingStep
      step={isOnboarding ? "nest" : undefined}
      title={t("createNest.title")}
      message={t("createNest.message")}
      onBack={closeScreen}
      footer={
        <Button
          label={t("createNest.submit")}
          busy={createNest.isPending}
          onPress={submit}
        />
      }
    >
      <NameField
        control={control}
        name="name"
        label={t("nest:name")}
        maxLength={LIMITS.nestNameMaxLength}
        autoFocus
        selectTextOnFocus
        onSubmit={submit}
      />
      <ListGroup footer={t("nest:timeZone.explanation")}>
        <TimeZoneRow timeZone={timezone} onChange={setTimezone} />
      </ListGroup>
    </OnboardingStep>
  );
}
