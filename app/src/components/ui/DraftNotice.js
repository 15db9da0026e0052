import { useState } from "react";

import { Button } from "./Button";
import { Notice } from "./Notice";
import { ConfirmSheet } from "./Sheet";

/** Says that a form opened with an earlier draft, and offers to discard it. `draft` comes from `useDraft`. */
export function DraftNotice({ draft }) {
  const [isRestored, setIsRestored] = useState(draft.hasDraft);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isRestored || !draft.hasDraft) return null;

  function discardDraft() {
    setIsRestored(false);
    draft.clearDraft();
  }

  return (
    <Notice title="Picking up where you left off" message="We kept what you hadn’t saved.">
      <Button variant="secondary" isCompact label="Discard draft" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Discard this draft?"
        message="What you hadn’t saved will be gone."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={discardDraft}
        onClose={() => setIsConfirming(false)}
      />
    </Notice>
  );
}
