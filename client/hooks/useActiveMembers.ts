import type { Member } from "@/api/types";
import { useNest } from "@/hooks/useNest";

/** The current nest's members without the removed ones, the owner first. */
export function useActiveMembers(): Member[] {
  const members = useNest().members.filter(({ status }) => status === "active");
  return [
    ...members.filter(({ role }) => role === "owner"),
    ...members.filter(({ role }) => role !== "owner"),
  ];
}
