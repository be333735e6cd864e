import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");

/** The path of an executable in the server's virtual environment. */
export function getServerExecutable(name: string): string {
  return path.join(SERVER_DIRECTORY, ".venv", "bin", name);
}
