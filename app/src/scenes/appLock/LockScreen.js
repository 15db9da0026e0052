import { useState } from "react";
import { BackHandler } from "react-native";

import { Avatar } from "../../components/avatar/Avatar";
import { Button } from "../../components/ui/Button";
import { ErrorNotice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { ConfirmSheet } from "../../components/ui/Sheet";
import { useServices } from "../../context/ServicesContext";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useAppLock } from "../../hooks/useAppLock";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { CurrentPinPad } from "./CurrentPinPad";

const AVATAR = { shape: "ghost", colour: "sky", eyes: "calm", mouth: "smile" };

export function LockScreen({ navigation }) {
  const { appLock, auth } = useServices();
  const { isBiometricsEnabled } = useAppLock();
  const [isPinForgotten, setIsPinForgotten] = useState(false);
  const biometricUnlock = useAsyncAction(appLock.unlockWithBiometrics);
  const logOut = useAsyncAction(auth.logOut);
  // Unhandled, Back would reach the hidden screens.
  useAndroidBack(() => (navigation.isFocused() ? BackHandler.exitApp() : navigation.goBack()));

  return (
    <Screen title="Fretless" onBack={null}>
      <CurrentPinPad
        illustration={<Avatar avatar={AVATAR} size={88} isAnimated />}
        title="Enter your PIN"
        message="Help is always open, PIN or not."
        checkPin={appLock.unlockWithPin}
        onBiometrics={isBiometricsEnabled ? biometricUnlock.run : undefined}
      />
      <Button variant="link" isCompact label="Forgot your PIN?" onPress={() => setIsPinForgotten(true)} />
      <ConfirmSheet
        isOpen={isPinForgotten}
        title="Forgot your PIN?"
        message="Nobody can look it up or reset it. You can log out, which clears Fretless from this phone, then sign in again. What has synced stays in your account. Drafts and unsynced changes will be lost."
        confirmLabel="Log out and clear this phone"
        cancelLabel="Try my PIN again"
        isDestructive
        isLoading={logOut.isPending}
        onConfirm={logOut.run}
        onClose={() => setIsPinForgotten(false)}
      >
        <ErrorNotice error={logOut.error} />
      </ConfirmSheet>
    </Screen>
  );
}
