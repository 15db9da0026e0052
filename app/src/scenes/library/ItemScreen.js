import Info from "lucide-react-native/icons/info";
import { useState } from "react";

import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { Skeleton } from "../../components/ui/Skeleton";
import { Text } from "../../components/ui/Text";
import { AppSuggestionView } from "./AppSuggestionView";
import { ArticleView } from "./ArticleView";
import { ItemHeader } from "./ItemParts";
import { ITEM_TYPES } from "./itemTypes";
import { LoadFailure } from "./LoadFailure";
import { MediaView } from "./MediaView";
import { QuizView } from "./QuizView";
import { useLibraryItems } from "./useLibrary";
import { useWholeItem } from "./useWholeItem";

const VIEWS = {
  article: ArticleView,
  story: ArticleView,
  video: MediaView,
  podcast: MediaView,
  quiz: QuizView,
  app_suggestion: AppSuggestionView,
};

function ContentNoteView({ item, onAccept, onDecline }) {
  const footer = (
    <>
      <Button label="Open it" onPress={onAccept} />
      <Button label="Not right now" variant="secondary" onPress={onDecline} />
    </>
  );
  return (
    <Screen title={ITEM_TYPES[item.type].label} footer={footer}>
      {/* The note comes first, so that it is in view beside "Open it" on the smallest screen. */}
      <Notice kind="accent" icon={Info} title="Before you start" message={item.content_note} />
      <ItemHeader item={item} cover={null} />
      <Text tone="muted">It’s okay to skip this, or to stop at any point.</Text>
    </Screen>
  );
}

function WholeItemView({ itemId, title, onBack }) {
  const { item, error, retry } = useWholeItem(itemId);
  if (item) {
    const ItemView = VIEWS[item.type];
    // A quiz's answers and a player's position belong to one version of the item.
    return <ItemView key={item.version} item={item} />;
  }
  return (
    <Screen title={title}>
      {!error && <Skeleton heights={[150, 64, 120, 120]} />}
      {error?.code === "not_found" && (
        <EmptyState
          title="This isn’t in the library any more"
          message="There’s plenty more to explore."
          actionLabel="Go back"
          onAction={onBack}
        />
      )}
      {error && error.code !== "not_found" && (
        <LoadFailure
          offlineMessage="Open it once while you’re online, and it will work offline after that."
          onRetry={retry}
        />
      )}
    </Screen>
  );
}

/** Shows any item but a strategy. An item with a content note is neither loaded nor cached until the member opens it. */
export function ItemScreen({ navigation, route }) {
  const { itemId } = route.params;
  const summary = useLibraryItems().items.find(({ id }) => id === itemId);
  const [isNoteAccepted, setIsNoteAccepted] = useState(false);
  const goBack = () => navigation.goBack();

  if (summary?.content_note && !isNoteAccepted) {
    return <ContentNoteView item={summary} onAccept={() => setIsNoteAccepted(true)} onDecline={goBack} />;
  }
  return (
    <WholeItemView key={itemId} itemId={itemId} title={ITEM_TYPES[summary?.type]?.label ?? "Library"} onBack={goBack} />
  );
}
