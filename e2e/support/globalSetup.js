import { isInfoLogLine } from "../../dev/stack/backend";
import { readDevelopmentState } from "../../dev/stack/developmentState";
import { startTestBackend } from "../../dev/stack/testBackend";
import { buildPreview, servePreview } from "./previewBuild";

/** Metro compiles on the first request, which must not count against the first test's timeout. */
async function compileBundle(previewUrl) {
  const html = await (await fetch(previewUrl)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, previewUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro could not build the preview: ${body}`);
}

/** Starts one server and one preview for the whole run. Workers read their addresses from `E2E_BACKEND`. */
export default async function setUpRun() {
  if (process.env.E2E_USE_DEV) {
    const state = readDevelopmentState();
    await compileBundle(state.previewUrl);
    process.env.E2E_BACKEND = JSON.stringify(state);
    return undefined;
  }

  await buildPreview();
  const { previewUrl, stop: stopPreview } = await servePreview();
  const backend = await startTestBackend({
    environment: { ALLOWED_ORIGINS: previewUrl },
    onLogLine: (line) => !isInfoLogLine(line) && console.error(`[server] ${line}`),
  });
  process.env.E2E_BACKEND = JSON.stringify({ ...backend, previewUrl });
  return () => Promise.all([backend.stop(), stopPreview()]);
}
