import { useNavigation } from "@react-navigation/native";

import { useServices } from "../../context/ServicesContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { ConfirmSheet } from "../ui/Sheet";
import { showErrorToast, showToast } from "../ui/Toast";

/** Confirms, then deletes a row and its draft. `onDeleted` defaults to leaving the screen. */
export function DeleteRowSheet({ table, rowId, draftKey, successMessage, onDeleted, ...sheetProps }) {
  const navigation = useNavigation();
  const { store, drafts } = useServices();

  const deletion = useAsyncAction(
    async () => {
      await store.deleteRow(table, rowId);
      if (onDeleted) onDeleted();
      else if (navigation.isFocused()) navigation.goBack();
      showToast(successMessage);
      await drafts.removeValue(draftKey);
    },
    { onError: showErrorToast },
  );

  return (
    <ConfirmSheet
      confirmLabel="Delete"
      cancelLabel="Keep it"
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={deletion.run}
      {...sheetProps}
    />
  );
}
