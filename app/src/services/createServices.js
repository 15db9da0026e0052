import { createAccountService } from "./account/accountService";
import { createAppLockService } from "./appLock/appLockService";
import { createChatService } from "./chat/chatService";
import { createContentService } from "./content/contentService";
import { createCrashLog } from "./crashLog/crashLog";
import { createDataServices } from "./createDataServices";
import { createExportService } from "./export/exportService";
import { createReminderService } from "./reminders/reminderService";
import { createServiceInfo } from "./serviceInfo/serviceInfo";
import { createSupportCardService } from "./supportCard/supportCardService";

/**
 * The composition root. A feature service is created here from the data services, and subscribes to account changes
 * with `auth.addListener`. `fetch` and `getDeviceTime` default to the runtime's own.
 */
export function createServices({ platform, apiUrl, fetch, getDeviceTime }) {
  const dataServices = createDataServices({ platform, apiUrl, fetch, getDeviceTime });
  const { api, auth, store, clock, drafts, deviceStorage, preferences, accountStorage, accountValues } = dataServices;

  auth.addListener("wipe", () => platform.files.removeAll());

  const content = createContentService({ api, storage: accountStorage, store, platform });
  auth.addListener("signIn", () => store.getProfile().role === "member" && content.enable());
  auth.addListener("signOut", content.disable);

  const reminders = createReminderService({ store, platform });
  auth.addListener("signIn", reminders.enable);
  auth.addListener("signOut", reminders.disable);
  auth.addListener("wipe", reminders.cancel);

  const serviceInfo = createServiceInfo({ api, auth, preferences });

  const chat = createChatService({ api, auth, serviceInfo, clock, platform });
  auth.addListener("signIn", () => chat.enable(store.getProfile().role));
  auth.addListener("signOut", chat.disable);

  const supportCard = createSupportCardService({ store, drafts, storage: accountStorage });
  auth.addListener("signIn", supportCard.enable);
  auth.addListener("signOut", supportCard.disable);

  const account = createAccountService({ api, auth, accountValues });
  const exporter = createExportService({ api, store, drafts, clock, platform });
  const appLock = createAppLockService({ auth, clock, platform });
  const crashLog = createCrashLog({ deviceStorage, clock, platform });

  async function start() {
    crashLog.start();
    await exporter.start();
    await appLock.start();
    await dataServices.start();
  }

  function stop() {
    crashLog.stop();
    appLock.stop();
    content.disable();
    chat.disable();
    reminders.disable();
    dataServices.stop();
  }

  return {
    platform,
    ...dataServices,
    account,
    exporter,
    content,
    reminders,
    serviceInfo,
    chat,
    supportCard,
    appLock,
    crashLog,
    start,
    stop,
  };
}
