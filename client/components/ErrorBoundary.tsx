import { Component, type ReactNode } from "react";

import { ErrorState } from "@/components/ErrorState";
import { Screen } from "@/components/Screen";
import { i18n } from "@/locales/i18n";

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` with a retry screen after a render error. It must be inside `DesignProvider`. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          title={i18n.t("crash.title")}
          message={i18n.t("crash.message")}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
