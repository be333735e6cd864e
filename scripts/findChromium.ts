import which from "which";

/** The headless shell has no browser UI, so it opens a page in under half the CPU time. */
export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    which.sync("chromium-headless-shell", { nothrow: true }) ??
    which.sync("chromium")
  );
}
