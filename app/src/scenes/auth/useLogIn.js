import { useState } from "react";

import { ConfirmSheet } from "../../components/ui/Sheet";
import { useServices } from "../../context/ServicesContext";

/** `logIn(credentials)` asks before it wipes another account's data. The caller renders `wipeSheet` for that question. */
export function useLogIn() {
  const { auth } = useServices();
  const [wipeQuestion, setWipeQuestion] = useState(null);

  async function logIn(credentials) {
    try {
      await auth.logIn(credentials, { confirmWipe: () => new Promise((resolve) => setWipeQuestion({ resolve })) });
    } catch (error) {
      if (error.code !== "wipe_declined") throw error;
    }
  }

  function answerWipeQuestion(isConfirmed) {
    wipeQuestion.resolve(isConfirmed);
    setWipeQuestion(null);
  }

  const wipeSheet = (
    <ConfirmSheet
      isOpen={wipeQuestion !== null}
      title="Someone else’s things are here"
      message="Another account used Fretless on this phone. If you carry on, its things are cleared from the phone, and anything it hadn’t synced is lost."
      confirmLabel="Clear and sign in"
      isDestructive
      onConfirm={() => answerWipeQuestion(true)}
      onClose={() => answerWipeQuestion(false)}
    />
  );
  return { logIn, wipeSheet };
}
