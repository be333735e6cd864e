import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

type Unsubscribe = () => void;

export interface DeviceEvents {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  onReconnect(listener: () => void): Unsubscribe;
}

export const deviceEvents: DeviceEvents = {
  isForeground: () => AppState.currentState !== "background",
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state !== "background"),
    );
    return () => subscription.remove();
  },
  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
