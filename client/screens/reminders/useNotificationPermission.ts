import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/hooks/useServices";
import type { NotificationPermission } from "@/services/pushGateway";

const QUERY_KEY = ["notificationPermission"];

interface PermissionState {
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** Reads the permission again whenever the app returns, as it does from the system's settings. */
export function useNotificationPermission(): PermissionState {
  const { pushGateway, deviceEvents } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushGateway.getPermission(),
  });
  useEffect(
    () => deviceEvents.onForegroundChange(() => void refetch()),
    [deviceEvents, refetch],
  );

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, await pushGateway.requestPermission());
  }

  return { permission, requestPermission };
}
