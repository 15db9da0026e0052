import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Button } from "../../components/ui/Button";
import { Badge, Notice } from "../../components/ui/Notice";
import { OptionList } from "../../components/ui/OptionList";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { StepProgress } from "../../components/ui/StepProgress";
import { Heading, Text } from "../../components/ui/Text";
import { scoreQuiz } from "../../entities/libraryQuiz";
import { CoverPanel, createCalmAvatar, getCoverAvatar } from "./Cover";
import { ItemHeader } from "./ItemParts";
import { ItemRow } from "./ItemRow";
import { MarkdownBody } from "./MarkdownBody";
import { useLibraryItems } from "./useLibrary";

const INTRODUCTION_INDEX = -1;

function QuizIntroduction({ item, onStart }) {
  return (
    <Screen title="Quiz" footer={<Button label="Start the quiz" onPress={onStart} />}>
      <ItemHeader item={item} />
      {item.body_md ? <MarkdownBody markdown={item.body_md} /> : null}
      <Notice icon={Lock} title="Just for you" message="Your answers aren’t saved or sent anywhere." />
    </Screen>
  );
}

function QuizQuestion({ questions, questionIndex, optionIndex, onAnswer, onMove }) {
  const { text, options } = questions[questionIndex];
  const footer = (
    <Button
      label={questionIndex === questions.length - 1 ? "See my result" : "Next"}
      isDisabled={optionIndex === undefined}
      onPress={() => onMove(questionIndex + 1)}
    />
  );
  return (
    <Screen title="Quiz" footer={footer} onBack={() => onMove(questionIndex - 1)}>
      <StepProgress noun="Question" stepIndex={questionIndex} stepCount={questions.length} />
      <Heading variant="title" maxFontSizeMultiplier={1.5} className="my-2">
        {text}
      </Heading>
      <OptionList
        label={text}
        options={options.map((option, index) => ({ value: index, label: option.text }))}
        value={optionIndex}
        onChange={onAnswer}
      />
    </Screen>
  );
}

function QuizResult({ item, optionIndexes, onRestart }) {
  const { score, maxScore, result } = scoreQuiz(item, optionIndexes);
  const nextItem = useLibraryItems().items.find(({ id }) => id === result.next_item_id);
  return (
    <Screen title="Your result" footer={<Button label="Take it again" variant="secondary" onPress={onRestart} />}>
      <CoverPanel avatar={createCalmAvatar(getCoverAvatar(item))} />
      <View className="gap-2">
        <Heading variant="title" maxFontSizeMultiplier={1.5}>
          {result.title}
        </Heading>
        <Badge label={`Your score: ${score} out of ${maxScore}`} />
      </View>
      <Text>{result.text}</Text>
      <Text variant="caption" tone="muted">
        This is a snapshot to think about. It isn’t a test or a diagnosis.
      </Text>
      {nextItem && (
        <Section title="Try this next">
          <ItemRow item={nextItem} />
        </Section>
      )}
    </Screen>
  );
}

/** The answers live in this component only, so leaving the screen discards them. */
export function QuizView({ item }) {
  const { questions } = item;
  const [questionIndex, setQuestionIndex] = useState(INTRODUCTION_INDEX);
  const [optionIndexes, setOptionIndexes] = useState({});

  function moveTo(index) {
    setQuestionIndex(index);
    if (questions[index]) AccessibilityInfo.announceForAccessibility(questions[index].text);
  }

  function startQuiz() {
    setOptionIndexes({});
    moveTo(0);
  }

  if (questionIndex === INTRODUCTION_INDEX) return <QuizIntroduction item={item} onStart={startQuiz} />;
  if (questionIndex === questions.length)
    return <QuizResult item={item} optionIndexes={optionIndexes} onRestart={startQuiz} />;
  return (
    <QuizQuestion
      key={questionIndex}
      questions={questions}
      questionIndex={questionIndex}
      optionIndex={optionIndexes[questionIndex]}
      onAnswer={(optionIndex) => setOptionIndexes({ ...optionIndexes, [questionIndex]: optionIndex })}
      onMove={moveTo}
    />
  );
}
