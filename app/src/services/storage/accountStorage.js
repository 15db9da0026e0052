import { AppError } from "../../entities/AppError";
import { createJsonStorage } from "./jsonStorage";
import { createSerialQueue } from "./serialQueue";

const OWNER_KEY = "owner_id";

/**
 * JSON values that belong to one account: inaccessible while nobody is signed in, and wiped with the account.
 * The owner's id is written first and removed first, so values without an owner are the remains of an interrupted wipe.
 */
export function createAccountStorage({ keyValueStorage, deviceStorage }) {
  const storage = createJsonStorage(keyValueStorage, "account");
  // Serial writes ensure that no write in progress lands after a wipe.
  const runSerially = createSerialQueue();
  let isOpen = false;

  async function runIfOpen(operation) {
    if (!isOpen) throw new AppError("signed_out", "account storage is closed because no account is signed in");
    return operation();
  }

  const runWrite = (write) => runIfOpen(() => runSerially(write));

  return {
    values: {
      getValue: (key) => runIfOpen(() => storage.getValue(key)),
      getValues: (keys) => runIfOpen(() => storage.getValues(keys)),
      listKeys: (prefix) => runIfOpen(() => storage.listKeys(prefix)),
      setValue: (key, value) => runWrite(() => storage.setValue(key, value)),
      removeValue: (key) => runWrite(() => storage.removeValue(key)),
    },

    getOwnerId: () => deviceStorage.getValue(OWNER_KEY),
    setOwnerId: (userId) => runSerially(() => deviceStorage.setValue(OWNER_KEY, userId)),
    removeOwnerId: () => runSerially(() => deviceStorage.removeValue(OWNER_KEY)),

    open() {
      isOpen = true;
    },

    close() {
      isOpen = false;
    },

    /** Resolves with the number of values removed. */
    removeAllValues: () =>
      runSerially(async () => {
        const keys = await storage.listKeys();
        await storage.removeValues(keys);
        return keys.length;
      }),
  };
}
