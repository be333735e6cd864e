import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import sirv from "sirv";

import { startBackend } from "./backend";
import { publishEnvironment } from "./environment";
import { exportPreview } from "./previewExport";
import { ROOT_DIRECTORY } from "../../scripts/paths";

const SERVER_LOG_PATH = path.join(ROOT_DIRECTORY, "test-results", "server.log");

/** Starts what all tests of a run share, and returns the function that stops it. */
export default async function startEnvironment(): Promise<() => Promise<void>> {
  const previewDirectory = await exportPreview();
  const { stopBackend, ...backend } = await startBackend(SERVER_LOG_PATH);

  const appServer = createServer(
    sirv(previewDirectory, { single: true, ignores: false }),
  );
  await once(appServer.listen(0, "127.0.0.1"), "listening");
  const { port } = appServer.address() as AddressInfo;
  publishEnvironment({ ...backend, appUrl: `http://127.0.0.1:${port}` });

  return async () => {
    appServer.close();
    await stopBackend();
  };
}
