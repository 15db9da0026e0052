import ThumbsDown from "lucide-react-native/icons/thumbs-down";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { ErrorNotice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";

const AVATAR = { shape: "fuzzy", colour: "mint", eyes: "calm", mouth: "smile" };

export function StrategyFeedback({ itemId, worryId, onBack, onDone }) {
  const { store, clock, platform } = useServices();
  const rate = useAsyncAction(async (isHelpful) => {
    await store.saveRow("strategy_ratings", {
      item_id: itemId,
      worry_id: worryId,
      is_helpful: isHelpful,
      rated_at: clock.getTimestamp(),
    });
    platform.haptics.playSuccess();
    showToast(isHelpful ? "Added to “What works for me”" : "Good to know. Another one may suit you better.");
    onDone();
  });

  const footer = (
    <>
      <ErrorNotice error={rate.error} />
      <Button label="Yes, it helped" icon={ThumbsUp} onPress={() => rate.run(true)} />
      <Button label="Not this time" icon={ThumbsDown} variant="secondary" onPress={() => rate.run(false)} />
      <Button label="Skip" variant="link" isCompact onPress={onDone} />
    </>
  );
  return (
    <Screen title="Try this" onBack={onBack} footer={footer}>
      <View className="grow justify-center">
        <EmptyState
          avatar={AVATAR}
          title="Did this help?"
          message="Even a little counts. What helps you moves up your list."
        />
      </View>
    </Screen>
  );
}
