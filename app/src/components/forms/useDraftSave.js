import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useServices } from "../../context/ServicesContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { showToast } from "../ui/Toast";

/**
 * The save action of an editor: validates, saves, leaves the screen, and only then clears `draft`. Text inputs must be
 * read-only while `isPending`, since the draft is about to be cleared.
 *
 * @param {object} draft from `useDraft`
 * @param {object} options
 * @param {() => Record<string, string | undefined>} [options.getErrors] the message of each invalid field
 * @param {() => Promise<object>} options.saveRow
 * @param {(row: object) => void} options.closeEditor not called if the member has already left
 * @returns the result of `useAsyncAction`, and `fieldErrors`, which is empty until a save has been refused
 */
export function useDraftSave(draft, { getErrors = () => ({}), saveRow, successMessage, closeEditor }) {
  const navigation = useNavigation();
  const { haptics } = useServices().platform;
  const [isRefused, setIsRefused] = useState(false);

  const action = useAsyncAction(async () => {
    const firstError = Object.values(getErrors()).find(Boolean);
    setIsRefused(Boolean(firstError));
    if (firstError) {
      showToast(firstError, "error");
      return;
    }
    const row = await saveRow();
    haptics.playSuccess();
    if (successMessage) showToast(successMessage);
    if (navigation.isFocused()) closeEditor(row);
    await draft.clearDraft();
  });

  return { ...action, error: action.error ?? draft.error, fieldErrors: isRefused ? getErrors() : {} };
}
