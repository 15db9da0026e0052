import { useState } from "react";

import { Screen } from "../../components/ui/Screen";
import { showErrorToast, showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { isPinGuessable } from "../../entities/appLock";
import { useAppLock } from "../../hooks/useAppLock";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { CurrentPinPad } from "./CurrentPinPad";
import { PinPad } from "./PinPad";

function NewPinPad({ onConfirmed }) {
  const [{ firstPin, error }, setStep] = useState({});

  function submitPin(pin) {
    if (firstPin === pin) return onConfirmed(pin);
    if (firstPin) return setStep({ error: "Those didn’t match. Start again." });
    return setStep(isPinGuessable(pin) ? { error: "That one’s easy to guess. Pick another." } : { firstPin: pin });
  }

  return (
    <PinPad
      title={firstPin ? "Enter it again" : "Choose a PIN"}
      message={firstPin ? "Just to be sure it’s the one you meant." : "Not your phone’s passcode or your birthday."}
      error={error}
      onComplete={submitPin}
    />
  );
}

/** Sets or changes the PIN, or with the parameter `isDisabling` turns the lock off. An existing PIN is asked for first. */
export function AppLockPinScreen({ navigation, route }) {
  const { appLock, platform } = useServices();
  const { isEnabled } = useAppLock();
  const [isVerified, setIsVerified] = useState(!isEnabled);

  const change = useAsyncAction(
    async (applyChange, message) => {
      await applyChange();
      platform.haptics.playSuccess();
      showToast(message);
      if (navigation.isFocused()) navigation.goBack();
    },
    { onError: showErrorToast },
  );
  const savePin = (pin) => change.run(() => appLock.setPin(pin), isEnabled ? "PIN changed" : "App lock is on");
  const disableLock = () => change.run(appLock.disable, "App lock is off");

  return (
    <Screen title="App lock">
      {isVerified ? (
        <NewPinPad onConfirmed={savePin} />
      ) : (
        <CurrentPinPad
          title="Enter your current PIN"
          message="So we know it’s you."
          checkPin={appLock.verifyPin}
          onCorrect={route.params?.isDisabling ? disableLock : () => setIsVerified(true)}
        />
      )}
    </Screen>
  );
}
