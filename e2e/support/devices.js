import { expect } from "@playwright/test";

/** Appends to `problems` each uncaught error, and each request to a host other than the preview and the API. */
export function recordProblems(context, { apiUrl, previewUrl }, problems) {
  const ownHosts = [apiUrl, previewUrl].map((url) => new URL(url).host);
  const checkUrl = (url) => {
    const { host } = new URL(url);
    if (host && !ownHosts.includes(host)) problems.push(`Request to another host: ${url}`);
  };
  context.on("request", (request) => checkUrl(request.url()));
  context.on("page", (page) => page.on("websocket", (socket) => checkUrl(socket.url())));
  context.on("weberror", (webError) => problems.push(`Page error: ${webError.error().stack ?? webError.error()}`));
}

/** Loads the app in `context` and returns its page once it has rendered. */
export async function launchApp(context, backend) {
  await context.addInitScript((apiUrl) => (window.fretlessApiUrl = apiUrl), backend.apiUrl);
  const page = await context.newPage();
  await page.goto(backend.previewUrl);
  await expect(page.locator("#root"), "the app renders").toHaveText(/\S/);
  return page;
}

/** Turns airplane mode on or off. The app's own files stay available, as on a phone, so `page.reload()` restarts it. */
export async function setOffline(page, isOffline) {
  const context = page.context();
  const { origin } = new URL(page.url());
  if (isOffline) {
    await context.route(`${origin}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
    // Chromium treats a page that a route served as a public site, which needs this permission to reach a loopback API.
    await context.grantPermissions(["local-network-access"], { origin });
  }
  await context.setOffline(isOffline);
}
