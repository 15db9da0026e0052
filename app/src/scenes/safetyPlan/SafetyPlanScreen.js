import CloudOff from "lucide-react-native/icons/cloud-off";
import Phone from "lucide-react-native/icons/phone";
import Plus from "lucide-react-native/icons/plus";

import { EmergencyButton, HelplineList } from "../../components/support/HelplineList";
import { useContactActions } from "../../components/support/useContactActions";
import { Button } from "../../components/ui/Button";
import { Icon } from "../../components/ui/Icon";
import { Intro } from "../../components/ui/Intro";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { isDialable } from "../../entities/safetyPlan";
import { useRows } from "../../hooks/useRows";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { PlanSectionCard } from "./PlanSectionCard";
import { PLAN_SECTIONS } from "./planSections";

const AVATAR = { shape: "cloud", colour: "lilac", eyes: "calm", mouth: "smile" };

const INTROS = {
  empty: {
    title: "A plan for hard moments",
    message: "Write it when you feel okay, so it’s ready when you don’t. It’s private and works offline.",
  },
  filled: { title: "This feeling will pass", message: "Take one step at a time. If one doesn’t help, try the next." },
};

export function SafetyPlanScreen({ navigation }) {
  const [plan] = useRows("safety_plans");
  const { hasSynced } = useSyncStatus();
  const { startCall } = useContactActions();
  const filledSections = PLAN_SECTIONS.filter(({ field }) => plan?.[field].length > 0);
  const emptySections = PLAN_SECTIONS.filter((section) => !filledSections.includes(section));
  const isEmpty = filledSections.length === 0;
  // The plan is one row, so writing before the first sync would replace a plan made on another device.
  const isEditable = hasSynced || Boolean(plan);
  const editSection = ({ field }) => navigation.navigate("SafetyPlanEditor", { field });

  function renderFooter() {
    if (isEmpty) return isEditable && <Button label="Start my plan" onPress={() => editSection(PLAN_SECTIONS[0])} />;
    const contact = plan.contacts.find(({ phone }) => isDialable(phone));
    return (
      contact && (
        <Button
          icon={Phone}
          label={`Call ${contact.name || contact.phone} now`}
          onPress={() => startCall(contact.phone)}
        />
      )
    );
  }

  return (
    <Screen title="My safety plan" footer={renderFooter()}>
      <Intro avatar={AVATAR} {...(isEmpty ? INTROS.empty : INTROS.filled)} />
      {!isEditable && (
        <Notice
          icon={CloudOff}
          title="Your plan isn’t on this phone yet"
          message="It will load as soon as you’re connected. The helplines below work now."
        />
      )}
      {filledSections.map((section) => (
        <PlanSectionCard
          key={section.field}
          section={section}
          entries={plan[section.field]}
          onEdit={() => editSection(section)}
        />
      ))}
      {isEditable && emptySections.length > 0 && (
        <Section title={isEmpty ? "Six short steps" : "Add when you’re ready"}>
          <ListGroup>
            {emptySections.map((section) => (
              <ListRow
                key={section.field}
                icon={section.icon}
                colour={section.colour}
                title={section.title}
                label={`Add to ${section.title}`}
                trailing={<Icon icon={Plus} />}
                onPress={() => editSection(section)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title="Always here for you">
        <HelplineList />
        <EmergencyButton />
      </Section>
    </Screen>
  );
}
