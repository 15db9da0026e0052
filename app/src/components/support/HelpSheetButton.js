import { useState } from "react";

import { Button } from "../ui/Button";
import { HelpSheet } from "./HelpSheet";

/** A compact `Button` that opens the help sheet. */
export function HelpSheetButton(buttonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button isCompact onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && <HelpSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
