import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "./EmptyState";

const AVATAR = { shape: "ghost", colour: "slate", eyes: "dots", mouth: "open" };

/** Replaces the content of a screen whose row has been deleted. */
export function DeletedState({ title }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      avatar={AVATAR}
      title={title}
      message="Everything else is still here."
      actionLabel="Go back"
      onAction={() => navigation.goBack()}
    />
  );
}
