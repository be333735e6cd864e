import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { useSyncState } from "@/hooks/useSyncState";

interface PhotoImageProps {
  /** A photo with a `uri` is read from that file, and any other from the server. */
  photo: { id: string; uri?: string };
  size?: "thumbnail" | "full";
  /** Replaces an image that failed to load, until the connection state changes. */
  fallback?: ReactNode;
}

const FADE_DURATION_MS = 150;

/** Fills its parent. */
export function PhotoImage({
  photo: { id, uri },
  size = "thumbnail",
  fallback,
}: PhotoImageProps): ReactNode {
  const { apiUrl } = useServices();
  const { sessionToken } = useSession();
  const isOnline = useSyncState((state) => state.isOnline);
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  const attemptKey = `${uri ?? id}:${isOnline}`;
  const remoteSource = {
    uri: `${apiUrl}/photos/${id}?size=${size}`,
    headers: { Authorization: `Bearer ${sessionToken}` },
    cacheKey: `${id}-${size}`,
  };

  if (failedAttemptKey === attemptKey) return fallback;
  return (
    <Image
      source={uri ? { uri } : remoteSource}
      cachePolicy={uri ? "memory" : "memory-disk"}
      recyclingKey={id}
      transition={FADE_DURATION_MS}
      testID={`photo-${size}`}
      alt=""
      onLoad={() => setFailedAttemptKey(null)}
      onError={() => setFailedAttemptKey(attemptKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}
