import { createFakeServer } from "../fakeServer";
import { launchSignedInDevice } from "./testDevice";

/**
 * Like `launchSignedInDevice`, with the device's and the server's clocks stopped at `localTime` ("2026-01-11T18:00").
 * The result's `setTime(localTime)` moves both, and `launchSecondDevice()` signs the same account in again.
 */
export async function launchMemberAt(localTime, { questTemplates, profile, rows = {}, ...options } = {}) {
  let time = Date.parse(localTime);
  const getTime = () => time;
  const sharedOptions = { server: createFakeServer({ questTemplates, getTime }), getDeviceTime: getTime };

  async function launchWithContent(deviceOptions) {
    const device = await launchSignedInDevice({ ...sharedOptions, ...deviceOptions });
    await device.services.content.refresh();
    return device;
  }

  // A row from the real present would be newer than any edit at `localTime`, and the edit would be superseded.
  const timestamp = new Date(time - 1000).toISOString();
  const datedRows = Object.fromEntries(
    Object.entries(rows).map(([table, list]) => [table, list.map((row) => ({ updated_at: timestamp, ...row }))]),
  );
  const assessedProfile = { stage_assessed_at: timestamp, ...profile };
  return {
    ...(await launchWithContent({ profile: assessedProfile, rows: datedRows, ...options })),
    setTime: (newLocalTime) => void (time = Date.parse(newLocalTime)),
    launchSecondDevice: () => launchWithContent(),
  };
}
