import { useState } from "react";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { ErrorNotice } from "../../components/ui/Notice";
import { Sheet } from "../../components/ui/Sheet";
import { WorryAvatar } from "../../components/worries/WorryAvatar";
import { useServices } from "../../context/ServicesContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { getTint } from "../../styles/tokens";
import { IntensityField } from "./IntensityField";
import { saveWorry } from "./saveWorry";

function RatingForm({ worry, onSaved }) {
  const services = useServices();
  const [intensity, setIntensity] = useState(worry.intensity);
  const save = useAsyncAction(async () => {
    await saveWorry(services, { id: worry.id, intensity }, { isRerating: true });
    services.platform.haptics.playSuccess();
    onSaved();
  });
  return (
    <>
      <View className="items-center rounded-card py-2" style={{ backgroundColor: getTint(worry.avatar.colour) }}>
        <WorryAvatar worry={{ ...worry, intensity }} size={144} isAnimated />
      </View>
      <IntensityField label="How big does it feel now?" value={intensity} onChange={setIntensity} />
      <ErrorNotice error={save.error} />
      <Button label="Save rating" isLoading={save.isPending} onPress={save.run} />
    </>
  );
}

export function RatingSheet({ worry, isOpen, onClose }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Rate it now">
      <RatingForm worry={worry} onSaved={onClose} />
    </Sheet>
  );
}
