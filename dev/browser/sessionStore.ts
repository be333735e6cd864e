import type { SessionStore } from "@/services/sessionStore";

export const SESSION_STORAGE_KEY = "preview-session";

export const browserSessionStore: SessionStore = {
  load: async () =>
    JSON.parse(localStorage.getItem(SESSION_STORAGE_KEY) ?? "null"),
  save: async (session) =>
    localStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(SESSION_STORAGE_KEY),
};
