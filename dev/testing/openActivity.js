import { pressButton, pressControl } from "./interactions";
import { renderApp } from "./renderApp";

/** Renders `device`, opens the card `title` of the Activities tab, and returns `device`. */
export async function openActivity(device, title) {
  await renderApp(device);
  await pressControl("tab", "Activities");
  await pressButton(new RegExp(`^${title},`));
  return device;
}
