import CloudOff from "lucide-react-native/icons/cloud-off";
import PartyPopper from "lucide-react-native/icons/party-popper";
import { View } from "react-native";

import { getErrorMessage } from "../../entities/errorMessages";
import { Button } from "../ui/Button";
import { CARD_CLASS_NAME } from "../ui/Card";
import { Notice } from "../ui/Notice";
import { Skeleton } from "../ui/Skeleton";
import { QuestRow } from "./QuestRow";

/** Stands in for a template that was withdrawn after its quest was drawn. */
const WITHDRAWN_TEMPLATE = { title: "Do one small, kind thing for yourself", area: "other" };

/** Takes the result of `useDailyQuests`. */
export function QuestList({ quests, templates, isLoading, error, retry }) {
  if (isLoading) return <Skeleton heights={[194]} />;
  if (error) {
    return (
      <Notice icon={CloudOff} title="Your quests aren’t here yet" message={getErrorMessage(error)}>
        <Button variant="secondary" isCompact label="Try again" onPress={retry} />
      </Notice>
    );
  }
  if (quests.length === 0) return <Notice title="No quests today" message="Take it easy, and look again tomorrow." />;

  return (
    <>
      <View role="group" aria-label="Today’s quests" className={`${CARD_CLASS_NAME} py-1.5`}>
        {quests.map((quest) => (
          <QuestRow
            key={quest.id}
            quest={quest}
            template={templates.find(({ id }) => id === quest.template_id) ?? WITHDRAWN_TEMPLATE}
          />
        ))}
      </View>
      {quests.every(({ status }) => status === "done") && (
        <Notice kind="success" icon={PartyPopper} title="That’s all of today’s quests. Nice work." />
      )}
    </>
  );
}
