import { Button } from "../ui/Button";
import { ErrorNotice } from "../ui/Notice";

/** The save button of an editor, below the last failure. `save` comes from `useDraftSave`. */
export function SaveFooter({ label, save, onPress = save.run }) {
  return (
    <>
      <ErrorNotice error={save.error} />
      <Button label={label} isLoading={save.isPending} onPress={onPress} />
    </>
  );
}
