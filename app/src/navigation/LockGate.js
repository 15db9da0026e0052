import { useLayoutEffect, useState } from "react";
import { Keyboard, View } from "react-native";

import { setToastsMuted } from "../components/ui/Toast";
import { useAppLock } from "../hooks/useAppLock";

/**
 * Shows `lockedContent` in place of `children` while the app is locked. `children` first mount at the first unlock.
 * After that they stay mounted, without layout or accessibility, so that a form survives a visit to another app.
 */
export function LockGate({ lockedContent, children }) {
  const { isLocked } = useAppLock();
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) setHasUnlocked(true);

  useLayoutEffect(() => {
    if (!isLocked) return undefined;
    Keyboard.dismiss();
    setToastsMuted(true);
    return () => setToastsMuted(false);
  }, [isLocked]);

  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={{ flex: 1, display: isLocked ? "none" : "flex" }}>
        {hasUnlocked && children}
      </View>
      {isLocked && lockedContent}
    </>
  );
}
