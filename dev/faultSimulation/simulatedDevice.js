import { createDataServices } from "../../app/src/services/createDataServices";
import { createFaultyConnection } from "./faultyConnection";

/** The app's real data services on a copy of `signedInPlatform`, with a faulty connection and an adjustable clock. */
export async function createSimulatedDevice({ index, signedInPlatform, apiUrl, token, onExchange }) {
  const connection = createFaultyConnection({ apiUrl, token, onExchange });
  const device = { index, connection, platform: signedInPlatform, services: null, clockSkewMs: 0, restart };

  /** Kills the app, whatever it is doing, and launches it again. */
  async function restart() {
    device.services?.stop();
    device.platform = device.platform.restart();
    // In the background no timer starts a sync, so the schedule alone decides the order of events.
    device.platform.appState.setActive(false);
    device.services = createDataServices({
      platform: device.platform,
      apiUrl,
      fetch: connection.fetch,
      getDeviceTime: () => Date.now() + device.clockSkewMs,
    });
    await device.services.start();
    device.services.sync.syncNow();
    await connection.waitUntilIdle();
  }

  await restart();
  return device;
}
