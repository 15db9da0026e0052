import { readDevelopmentState } from "../../dev/stack/developmentState";
import { startTestBackend } from "../../dev/stack/testBackend";
import { buildPreview, servePreview } from "./previewBuild";

/** Starts one server and one preview for the whole run. Workers read their addresses from `E2E_BACKEND`. */
export default async function setUpRun() {
  if (process.env.E2E_USE_DEV) {
    process.env.E2E_BACKEND = JSON.stringify(readDevelopmentState());
    return undefined;
  }

  await buildPreview();
  const { previewUrl, stop: stopPreview } = await servePreview();
  const backend = await startTestBackend({
    environment: { ALLOWED_ORIGINS: previewUrl },
    onLogLine: (line) => /"level":"ERROR"|level=ERROR/.test(line) && console.error(`[server] ${line}`),
  });
  process.env.E2E_BACKEND = JSON.stringify({ ...backend, previewUrl });
  return () => Promise.all([backend.stop(), stopPreview()]);
}
