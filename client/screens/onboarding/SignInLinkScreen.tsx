import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { hasErrorCode, isRejection } from "@/api/errors";
import { AppText } from "@/components/AppText";
import { BackHeader } from "@/components/BackHeader";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { Illustration } from "@/components/Illustration";
import { Screen } from "@/components/Screen";
import { LIMITS } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useSessionState } from "@/hooks/useSession";
import { useSignIn } from "@/hooks/useSignIn";
import { useTheme } from "@/hooks/useTheme";
import type { ScreenProps } from "@/navigation/types";

interface LinkVerificationProps {
  token: string;
}

export function SignInLinkScreen({
  route,
}: ScreenProps<"SignInLink">): ReactNode {
  const { token } = route.params;
  return <LinkVerification key={token} token={token} />;
}

/** Signs in at once, unless that would replace a session. The navigator closes the screen when the session changes. */
function LinkVerification({ token }: LinkVerificationProps): ReactNode {
  const { t } = useTranslation("onboarding");
  const getErrorMessage = useErrorMessage();
  const { colors } = useTheme();
  const closeScreen = useCloseScreen();
  const { session } = useSessionState();
  const { mutate, error, isIdle } = useSignIn();

  function verifyToken(): void {
    mutate({ token });
  }

  const verifyIfSignedOut = useEffectEvent(() => {
    if (!session) verifyToken();
  });
  useEffect(() => verifyIfSignedOut(), []);

  function renderContent(): ReactNode {
    if (isIdle && session) {
      return (
        <EmptyState
          illustration="mail"
          title={t("link.signedInTitle")}
          message={t("link.signedInMessage", {
            account: session.user.email ?? session.user.displayName,
          })}
          action={{ label: t("link.stay"), onPress: closeScreen }}
          secondaryAction={{ label: t("link.switch"), onPress: verifyToken }}
        />
      );
    }
    if (isRejection(error)) {
      return (
        <EmptyState
          illustration="locked"
          title={t("link.expiredTitle")}
          message={t("link.expiredMessage", {
            minutes: LIMITS.signInLifetimeMinutes,
          })}
          action={{
            label: session ? t("link.stay") : t("link.requestNew"),
            onPress: closeScreen,
          }}
        />
      );
    }
    if (error) {
      const isOffline = hasErrorCode(error, "unreachable");
      return (
        <ErrorState
          isOffline={isOffline}
          message={isOffline ? undefined : getErrorMessage(error)}
          onRetry={verifyToken}
        />
      );
    }
    return (
      <View style={styles.progress}>
        <Illustration name="mail" />
        <AppText role="heading" variant="title" align="center">
          {t("link.verifying")}
        </AppText>
        <ActivityIndicator color={colors.primary} />
      </View>
    );
  }

  return (
    <Screen header={error && <BackHeader onBack={closeScreen} />}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
  },
});
