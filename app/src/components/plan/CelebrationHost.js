import { createContext, useCallback, useContext, useState } from "react";
import { View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { getLevel, getTotalXp } from "../../entities/xp";
import { getTint } from "../../styles/tokens";
import { Avatar } from "../avatar/Avatar";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Heading, Text } from "../ui/Text";
import { Confetti } from "./Confetti";

const AVATAR = { shape: "fuzzy", colour: "sun", eyes: "calm", mouth: "smile" };

const CelebrationContext = createContext(null);

/** Returns `celebrateXp(gainedXp)`, to call after a save on this device that earned XP. XP from a sync is silent. */
export function useCelebration() {
  return useContext(CelebrationContext);
}

/** Shows the level-up sheet for the screens inside it. */
export function CelebrationHost({ children }) {
  const { platform, store, sync } = useServices();
  const [reachedLevel, setReachedLevel] = useState(null);
  const closeSheet = () => setReachedLevel(null);

  // The function is stable and reads the rows when called, so that a change in XP does not render every caller again.
  const celebrateXp = useCallback(
    (gainedXp) => {
      platform.haptics.playSuccess();
      const hasAllRows = sync.state.getState().hasSynced && ["quests", "goal_checks"].every(store.isTableLoaded);
      const totalXp = getTotalXp(store.getRows("quests"), store.getRows("goal_checks"));
      if (hasAllRows && getLevel(totalXp) > getLevel(totalXp - gainedXp)) setReachedLevel(getLevel(totalXp));
    },
    [platform, store, sync],
  );

  return (
    <CelebrationContext value={celebrateXp}>
      {children}
      <Sheet isOpen={reachedLevel !== null} label="New level" onClose={closeSheet}>
        <View className="items-center gap-1 py-2">
          <View
            className="mb-2 h-36 w-36 items-center justify-center rounded-full"
            style={{ backgroundColor: getTint(AVATAR.colour) }}
          >
            <Confetti radius={110} />
            <Avatar avatar={AVATAR} size={104} isAnimated />
          </View>
          <Heading variant="title" className="text-center">
            You’ve reached level {reachedLevel}
          </Heading>
          <Text tone="muted" className="text-center">
            Small steps add up, and these ones were all yours.
          </Text>
        </View>
        <Button label="Nice" onPress={closeSheet} />
      </Sheet>
    </CelebrationContext>
  );
}
