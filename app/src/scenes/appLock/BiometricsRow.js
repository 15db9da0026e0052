import ScanFace from "lucide-react-native/icons/scan-face";
import { useEffect, useState } from "react";

import { ConfirmSheet } from "../../components/ui/Sheet";
import { showErrorToast } from "../../components/ui/Toast";
import { ToggleRow } from "../../components/ui/Toggle";
import { useServices } from "../../context/ServicesContext";
import { useAppLock } from "../../hooks/useAppLock";
import { useAsyncAction } from "../../hooks/useAsyncAction";

/** Renders nothing on a device without an enrolled face or fingerprint, unless the option is already on. */
export function BiometricsRow() {
  const { appLock, platform } = useServices();
  const { isBiometricsEnabled } = useAppLock();
  const [isAvailable, setIsAvailable] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    platform.biometrics.isAvailable().then(setIsAvailable);
  }, [platform]);

  const change = useAsyncAction(
    async (isOn) => {
      setIsConfirming(false);
      if (isOn && !(await platform.biometrics.authenticate("Use this to unlock Fretless"))) return;
      await appLock.setOptions({ isBiometricsEnabled: isOn });
    },
    { onError: showErrorToast },
  );

  if (!isAvailable && !isBiometricsEnabled) return null;
  return (
    <>
      <ToggleRow
        isCard
        icon={ScanFace}
        colour="lilac"
        title="Face or fingerprint"
        subtitle="Best left off on a shared phone"
        isOn={isBiometricsEnabled}
        onChange={(isOn) => (isOn ? setIsConfirming(true) : change.run(false))}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Is this phone only yours?"
        message="Any face or fingerprint saved on this phone will open Fretless, and anyone who knows the phone’s passcode can add theirs. If that could happen, your PIN alone is safer."
        confirmLabel="Use face or fingerprint"
        cancelLabel="Keep PIN only"
        onConfirm={() => change.run(true)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
