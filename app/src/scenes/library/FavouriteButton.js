import Heart from "lucide-react-native/icons/heart";

import { IconButton } from "../../components/ui/Button";
import { showErrorToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { useRows } from "../../hooks/useRows";

export function FavouriteButton({ item, ...buttonProps }) {
  const { store, platform } = useServices();
  const favourite = useRows("favourites").find((row) => row.item_id === item.id);

  async function toggleFavourite() {
    await (favourite ? store.deleteRow("favourites", favourite.id) : store.saveRow("favourites", { item_id: item.id }));
    platform.haptics.playSelection();
  }

  return (
    <IconButton
      role="checkbox"
      label={`Favourite: ${item.title}`}
      aria-checked={Boolean(favourite)}
      icon={Heart}
      isFilled={Boolean(favourite)}
      onPress={() => toggleFavourite().catch(showErrorToast)}
      {...buttonProps}
    />
  );
}
