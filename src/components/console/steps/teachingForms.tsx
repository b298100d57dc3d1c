import type { DraftStepOfKind } from "@tonada/core/contract/editor/lessonDraft";
import { createEmptyChoiceItem, EMPTY_SENTENCE } from "@tonada/core/course/editing/emptySteps";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import { Button } from "@/src/components/kit/Button";
import { Column, Row } from "@/src/components/kit/Layout";
import { Panel } from "@/src/components/kit/Surface";
import { ChoiceItemForm } from "../items/ItemForm";
import { openConsoleDetail } from "../kit/consoleNavigation";
import { bindField, type ValueProps } from "../kit/FieldProps";
import { ListField } from "../kit/ListField";
import { useLexicon } from "../text/LexiconProvider";
import { ParsedField } from "../text/ParsedField";
import {
  ChineseField,
  ParagraphListField,
  ProseField,
  SentenceFields,
  SentenceListField,
} from "../text/textFields";
import { WordSummary } from "../words/WordPicker";

export function WordStepForm(props: ValueProps<DraftStepOfKind<"word">>): ReactNode {
  const { t } = useTranslation();
  const { wordId } = props.value;
  const word = useLexicon().wordsById.get(wordId);
  return (
    <>
      <Panel>
        <Row>
          <Column grows>{word && <WordSummary word={word} />}</Column>
          <Button
            variant="secondary"
            label={t("console.words.open")}
            onPress={() => openConsoleDetail("words", wordId)}
          />
        </Row>
      </Panel>
      <SentenceListField label={t("lesson.examples")} {...bindField(props, "sentences")} />
    </>
  );
}

export function GrammarStepForm(props: ValueProps<DraftStepOfKind<"grammar">>): ReactNode {
  const { t } = useTranslation();
  const mistake = bindField(props, "mistake");
  return (
    <>
      <ProseField label={t("console.steps.title")} {...bindField(props, "title")} />
      <ParsedField
        label={t("console.steps.pointNumber")}
        formatValue={(pointNumber) => String(pointNumber ?? "")}
        parseText={(text) => Number.parseInt(text, 10) || null}
        maxLength={3}
        {...bindField(props, "pointNumber")}
      />
      <ParagraphListField label={t("console.steps.rule")} {...bindField(props, "paragraphs")} />
      <ProseField label={t("lesson.grammar.pattern")} {...bindField(props, "pattern")} />
      <SentenceListField label={t("lesson.examples")} {...bindField(props, "sentences")} />
      <ChineseField label={t("console.steps.wrongSentence")} {...bindField(mistake, "wrong")} />
      <ChineseField label={t("console.steps.rightSentence")} {...bindField(mistake, "right")} />
      <ProseField
        label={t("console.steps.mistakeReason")}
        multiline
        {...bindField(mistake, "explanation")}
      />
    </>
  );
}

export function ReadingStepForm(props: ValueProps<DraftStepOfKind<"reading">>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ProseField label={t("console.steps.title")} {...bindField(props, "title")} />
      <ListField
        {...bindField(props, "lines")}
        label={t("lesson.reading.text")}
        itemName={t("console.steps.line")}
        maxCount={60}
        createItem={() => ({ ...EMPTY_SENTENCE, speaker: [] })}
        renderItem={(line) => (
          <>
            <ChineseField label={t("console.steps.speaker")} {...bindField(line, "speaker")} />
            <SentenceFields {...line} />
          </>
        )}
      />
      <ListField
        {...bindField(props, "questions")}
        label={t("console.steps.questions")}
        itemName={t("console.steps.question")}
        createItem={() => createEmptyChoiceItem("question", createUuid())}
        renderItem={(question) => <ChoiceItemForm {...question} />}
      />
    </>
  );
}

export function ComposeStepForm(props: ValueProps<DraftStepOfKind<"compose">>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ProseField
        label={t("console.steps.instruction")}
        multiline
        {...bindField(props, "instruction")}
      />
      <ChineseField
        label={t("console.steps.givenWords")}
        isWordList
        {...bindField(props, "givenWords")}
      />
      <SentenceListField label={t("lesson.compose.model")} {...bindField(props, "sentences")} />
    </>
  );
}
