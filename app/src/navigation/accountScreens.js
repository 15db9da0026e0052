import { DevicesScreen } from "../scenes/accountSecurity/DevicesScreen";
import { EmailScreen } from "../scenes/accountSecurity/EmailScreen";
import { PasswordScreen } from "../scenes/accountSecurity/PasswordScreen";
import { TwoStepScreen } from "../scenes/accountSecurity/TwoStepScreen";
import { TwoStepSetUpScreen } from "../scenes/accountSecurity/TwoStepSetUpScreen";
import { AppLockPinScreen } from "../scenes/appLock/AppLockPinScreen";
import { AppLockScreen } from "../scenes/appLock/AppLockScreen";
import { CrashLogScreen } from "../scenes/crashLog/CrashLogScreen";
import { SettingsScreen } from "../scenes/settings/SettingsScreen";

/** Settings, and those of its pages that members and counsellors both have. */
export const ACCOUNT_SCREENS = {
  Settings: SettingsScreen,
  AppLock: AppLockScreen,
  AppLockPin: AppLockPinScreen,
  TwoStep: TwoStepScreen,
  TwoStepSetUp: TwoStepSetUpScreen,
  Password: PasswordScreen,
  Email: EmailScreen,
  Devices: DevicesScreen,
  CrashLog: CrashLogScreen,
};
