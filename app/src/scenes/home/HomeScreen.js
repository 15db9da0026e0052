import { SyncStatus } from "../../components/sync/SyncStatus";
import { TabScreen } from "../../components/ui/TabScreen";
import { formatStage } from "../../entities/stages";
import { useProfile } from "../../hooks/useRows";
import { WorriesSection } from "./WorriesSection";

export function HomeScreen() {
  const profile = useProfile();
  return (
    <TabScreen title={`Hi, ${profile.nickname}`} subtitle={formatStage(profile.stage)}>
      <SyncStatus />
      <WorriesSection />
    </TabScreen>
  );
}
