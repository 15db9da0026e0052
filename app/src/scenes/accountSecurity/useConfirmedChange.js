import { useState } from "react";

import { useServices } from "../../context/ServicesContext";

/**
 * Runs a change that may need proof. `start()` calls `applyChange({})`. If the server asks for proof, it has a code
 * e-mailed and sets `isConfirming`, and the caller renders `ConfirmationStep` with `stepProps`.
 */
export function useConfirmedChange(applyChange) {
  const { requestConfirmationCode } = useServices().account;
  const [isConfirming, setIsConfirming] = useState(false);

  async function start() {
    try {
      await applyChange({});
    } catch (error) {
      if (error.code !== "confirmation_required") throw error;
      await requestConfirmationCode();
      setIsConfirming(true);
    }
  }

  const stepProps = { onConfirm: applyChange, onResend: requestConfirmationCode, onBack: () => setIsConfirming(false) };
  return { start, isConfirming, stepProps };
}
