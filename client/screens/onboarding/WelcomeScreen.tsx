import MailOpenIcon from "lucide-react-native/icons/mail-open";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { LogoMark } from "@/components/LogoMark";
import { Screen } from "@/components/Screen";
import { SPACING } from "@/constants/theme";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useIsCompact } from "@/hooks/useIsCompact";
import { usePendingInviteCode } from "@/hooks/usePendingInvite";
import { useServices } from "@/hooks/useServices";
import { useSessionState } from "@/hooks/useSession";
import { useSignInMail } from "@/hooks/useSignIn";
import { validateEmail } from "@/lib/validation";
import type { ScreenProps } from "@/navigation/types";
import { AppleSignInButton } from "@/screens/onboarding/AppleSignInButton";
import { ExampleEntries } from "@/screens/onboarding/ExampleEntries";

export function WelcomeScreen({
  navigation,
}: ScreenProps<"Welcome">): ReactNode {
  const { t } = useTranslation(["onboarding", "common"]);
  const getErrorMessage = useErrorMessage();
  const isCompact = useIsCompact();
  const { appleSignIn } = useServices();
  const { status } = useSessionState();
  const inviteCode = usePendingInviteCode();
  const signInMail = useSignInMail();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: "" },
  });

  const submit = handleSubmit(({ email }) => {
    if (signInMail.isPending) return;
    signInMail.mutate(email.trim(), {
      onSuccess: (_response, address) =>
        navigation.navigate("CheckMail", { email: address }),
      onError: (error) =>
        setError("email", { message: getErrorMessage(error) }),
    });
  });

  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.logo}>
        <LogoMark />
        <AppText variant="title" color="primary">
          {t("common:appName")}
        </AppText>
      </View>
      <ExampleEntries />
      <AppText role="heading" variant={isCompact ? "title" : "display"}>
        {t("welcome.title")}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {t("welcome.message")}
      </AppText>
      {status === "expired" && (
        <Banner tone="warning" message={t("welcome.sessionExpired")} />
      )}
      {inviteCode !== null && (
        <Banner icon={MailOpenIcon} message={t("welcome.invited")} />
      )}
      <FormTextField
        control={control}
        name="email"
        validate={validateEmail}
        label={t("welcome.email")}
        isLabelHidden
        placeholder={t("welcome.emailPlaceholder")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      <Button
        label={t("welcome.send")}
        busy={signInMail.isPending}
        onPress={submit}
      />
      {appleSignIn && <AppleSignInButton appleSignIn={appleSignIn} />}
      <Button
        variant="text"
        label={t("tour")}
        onPress={() => navigation.navigate("Tour")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
  },
  logo: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  message: { marginBottom: SPACING.sm },
});
