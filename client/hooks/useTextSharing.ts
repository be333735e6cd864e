import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";

/** Both show a toast if they fail. */
interface TextSharingActions {
  shareText: (message: string) => void;
  copyText: (text: string, successMessage: string) => void;
}

export function useTextSharing(): TextSharingActions {
  const { textSharing } = useServices();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();

  function showError(error: unknown): void {
    showToast({ tone: "error", message: getErrorMessage(error) });
  }

  return {
    shareText(message) {
      textSharing.shareText(message).catch(showError);
    },
    copyText(text, successMessage) {
      textSharing
        .copyText(text)
        .then(() => showToast({ message: successMessage }), showError);
    },
  };
}
