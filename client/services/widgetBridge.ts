import type { WidgetTaskHandler } from "react-native-android-widget";

import type { Session } from "@/api/types";
import type {
  QueuedTap,
  WatchStatus,
  WidgetName,
  WidgetState,
} from "@/lib/widgets/types";

/** The app's connection to its home screen widgets and its watch app. */
export interface WidgetBridge {
  /** A state without a snapshot also erases the nest data that the widgets hold. */
  publishState(state: WidgetState): Promise<void>;
  /** Every user's taps that a widget in another process has stored and not delivered. */
  readQueuedTaps(): Promise<QueuedTap[]>;
  removeQueuedTap(id: string): Promise<void>;
  /** For widgets whose taps and updates run in the app's JavaScript runtime. */
  registerTaskHandler(handler: WidgetTaskHandler): void;
  canRequestWidget(): boolean;
  /** Opens the launcher's dialog for adding a widget. Resolves to `false` if it has none. */
  requestWidget(name: WidgetName): Promise<boolean>;
  getWatchStatus(): Promise<WatchStatus>;
  /** Returns the function that removes the listener. */
  onWatchStatusChange(listener: (status: WatchStatus) => void): () => void;
  connectWatch(session: Session): Promise<void>;
  disconnectWatch(): Promise<void>;
}
