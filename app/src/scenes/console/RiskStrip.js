import Flag from "lucide-react-native/icons/flag";
import { useState } from "react";
import { View } from "react-native";

import { StripAction } from "../../components/chat/StatusStrip";
import { Icon } from "../../components/ui/Icon";
import { ContentColumn } from "../../components/ui/ScreenBody";
import { Text } from "../../components/ui/Text";
import { showErrorToast } from "../../components/ui/Toast";
import { ToggleIndicator } from "../../components/ui/Toggle";
import { Touchable } from "../../components/ui/Touchable";
import { useServices } from "../../context/ServicesContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { EscalationSheet } from "./SessionSheets";

export function RiskStrip({ session }) {
  const { chat } = useServices();
  const [areStepsOpen, setAreStepsOpen] = useState(false);
  const isFlagged = session.risk_flag;
  const tone = isFlagged ? "onError" : "ink";
  const toggle = useAsyncAction(
    async () => {
      await chat.setRiskFlag(session.session_id, !isFlagged);
      setAreStepsOpen(!isFlagged);
    },
    { onError: showErrorToast },
  );

  return (
    <View className={`border-b border-border ${isFlagged ? "bg-error" : "bg-card"}`}>
      <ContentColumn className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Touchable
          role="switch"
          label="Risk flag"
          aria-checked={isFlagged}
          onPress={toggle.run}
          className="flex-row items-center gap-2"
        >
          <Icon icon={Flag} tone={tone} size={18} isFilled={isFlagged} />
          <Text variant="bodyStrong" tone={tone} maxFontSizeMultiplier={1.3}>
            Risk flag
          </Text>
          <ToggleIndicator isOn={isFlagged} onClassName="bg-risk" />
        </Touchable>
        {isFlagged && <StripAction label="Escalation steps" tone={tone} onPress={() => setAreStepsOpen(true)} />}
      </ContentColumn>
      <EscalationSheet isOpen={areStepsOpen} onClose={() => setAreStepsOpen(false)} />
    </View>
  );
}
