import LifeBuoy from "lucide-react-native/icons/life-buoy";

import { HelpSheetButton } from "../../components/support/HelpSheetButton";
import { Notice } from "../../components/ui/Notice";

/** Heads the results of a query that holds a risk phrase, which may match no item at all. */
export function SearchHelpNotice() {
  return (
    <Notice
      icon={LifeBuoy}
      title="You don’t have to face this on your own"
      message="Whether it’s about you or someone else, talking helps. Your search stays on this phone."
    >
      <HelpSheetButton label="Talk to someone now" />
    </Notice>
  );
}
