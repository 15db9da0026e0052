import { createContext, useContext, useState } from "react";
import { View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { getLevel } from "../../entities/xp";
import { useTotalXp } from "../../hooks/useTotalXp";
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
  const { platform } = useServices();
  const totalXp = useTotalXp();
  const [reachedLevel, setReachedLevel] = useState(null);
  const closeSheet = () => setReachedLevel(null);

  // A caller holds the function from the render in which it was pressed, so `totalXp` is the total before its save.
  function celebrateXp(gainedXp) {
    platform.haptics.playSuccess();
    const level = getLevel(totalXp + gainedXp);
    if (level > getLevel(totalXp)) setReachedLevel(level);
  }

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
