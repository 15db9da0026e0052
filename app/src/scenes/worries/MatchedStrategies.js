import CloudOff from "lucide-react-native/icons/cloud-off";
import { useState } from "react";

import { StrategyRow } from "../../components/strategies/StrategyRow";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { Section } from "../../components/ui/Section";
import { Skeleton } from "../../components/ui/Skeleton";
import { matchStrategies } from "../../entities/strategies";
import { useStrategies } from "../../hooks/content";
import { useProfile, useRows } from "../../hooks/useRows";

const COLLAPSED_COUNT = 3;

function StrategyList({ worry }) {
  const { items: strategies, isLoading, error, refresh } = useStrategies();
  const ratings = useRows("strategy_ratings");
  const stage = useProfile()?.stage;
  const [isExpanded, setIsExpanded] = useState(false);
  const matches = matchStrategies({ strategies, ratings, tags: worry.tags, stage });

  if (matches.length === 0 && isLoading) return <Skeleton heights={[68, 68, 68]} />;
  if (matches.length === 0 && error) {
    return (
      <Notice
        icon={CloudOff}
        title="Your worry is saved"
        message="Connect once to get things to try. After that they work offline."
      >
        <Button variant="secondary" isCompact label="Try again" onPress={() => refresh()} />
      </Notice>
    );
  }
  if (matches.length === 0)
    return <Notice message="We have nothing for this feeling yet. Try adding another feeling to your worry." />;

  const hiddenCount = isExpanded ? 0 : matches.length - COLLAPSED_COUNT;
  return (
    <>
      {(isExpanded ? matches : matches.slice(0, COLLAPSED_COUNT)).map((strategy) => (
        <StrategyRow key={strategy.id} strategy={strategy} worryId={worry.id} />
      ))}
      {hiddenCount > 0 && (
        <Button variant="link" isCompact label={`Show ${hiddenCount} more`} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

export function MatchedStrategies({ worry }) {
  return (
    <Section title="Things to try">
      <StrategyList worry={worry} />
    </Section>
  );
}
