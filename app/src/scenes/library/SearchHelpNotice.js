import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useState } from "react";

import { HelpSheet } from "../../components/support/HelpSheet";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";

/** Heads the results of a query that holds a risk phrase, which may match no item at all. */
export function SearchHelpNotice() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Notice
        icon={LifeBuoy}
        title="You don’t have to face this on your own"
        message="Whether it’s about you or someone else, talking helps. Your search stays on this phone."
      >
        <Button isCompact label="Talk to someone now" onPress={() => setIsSheetOpen(true)} />
      </Notice>
      {isSheetOpen && <HelpSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
