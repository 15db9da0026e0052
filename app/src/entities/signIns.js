export const getDeviceName = ({ name }) => name || "Unknown device";

/**
 * Returns `signInLog` after a `GET /account/devices` response. `lastSignInAt` is the newest sign-in that this device has
 * seen, at first its own. `newSignIns` holds the later ones, newest first. They stay until this device dismisses them,
 * so that another device cannot hide its sign-in by logging out.
 *
 * @param {{lastSignInAt: string, newSignIns: {id: string, name: string, created_at: string}[]}} [signInLog]
 */
export function updateSignInLog(signInLog, { items: devices, last_sign_in_at: lastSignInAt }) {
  const previousTime = Date.parse(signInLog?.lastSignInAt ?? devices.find((device) => device.is_current).created_at);
  const isLastSignInListed = devices.some((device) => Date.parse(device.created_at) === Date.parse(lastSignInAt));
  const endedSignIns = isLastSignInListed ? [] : [{ id: lastSignInAt, name: "", created_at: lastSignInAt }];
  const addedSignIns = [...endedSignIns, ...devices]
    .filter((device) => !device.is_current && Date.parse(device.created_at) > previousTime)
    .map(({ id, name, created_at }) => ({ id, name, created_at }));
  return { lastSignInAt, newSignIns: [...addedSignIns, ...(signInLog?.newSignIns ?? [])] };
}
