import { NEUTRAL_TONE } from "../chinese/syllable";
import { createPinyinToken } from "../chinese/tokens";
import type { ExamItem, ExamQuestion, ExamTask } from "../contract/exam";
import type { ItemContent } from "../contract/game";
import type { Recording } from "../contract/media";
import type { Token } from "../contract/text";

export interface ConcealOptions {
  showsReadings: boolean;
  /** A recording's own URL would identify its word, because the dictionary lists it too. */
  getClipUrl: (clipIndex: number) => string;
}

function removeWordId(token: Token): Token {
  return { ...token, wordId: null };
}

/** Bare pinyin has no hanzi to show instead, so it keeps its reading. */
function removeReading(token: Token): Token {
  return removeWordId(token.simplified === "" ? token : { ...token, pinyinNumbered: "" });
}

/** Punctuation has no reading to show instead, so it stays. */
function removeHanzi(token: Token): Token {
  return token.pinyinNumbered === ""
    ? removeWordId(token)
    : createPinyinToken(token.pinyinNumbered);
}

function removeTones(token: Token): Token {
  const pinyinNumbered = token.pinyinNumbered.replace(/\d/g, String(NEUTRAL_TONE));
  return removeWordId({ ...token, pinyinNumbered });
}

function concealText(tokens: readonly Token[], { showsReadings }: ConcealOptions): Token[] {
  return tokens.map(showsReadings ? removeWordId : removeReading);
}

/** Keeps only the approximate end of the speech, at which the player joins the next clip. */
function concealRecording({ cues, durationSec }: Recording, url: string): Recording {
  const endSec = Math.ceil((cues.at(-1)?.endSec ?? durationSec) * 10) / 10;
  return {
    url,
    durationSec: endSec,
    byteCount: 0,
    cues: [{ startSec: 0, endSec, syllable: "", tone: NEUTRAL_TONE }],
  };
}

function concealContent(content: ItemContent, options: ConcealOptions): ItemContent {
  switch (content.kind) {
    case "text": {
      const tokens = content.tokens.map((token, index) =>
        index === content.blankIndex ? createPinyinToken("") : token,
      );
      return { ...content, tokens: concealText(tokens, options) };
    }
    case "hanzi":
      return { ...content, tokens: content.tokens.map(removeReading) };
    case "reading":
      return { ...content, tokens: content.tokens.map(removeHanzi) };
    case "toneless":
      return { ...content, tokens: content.tokens.map(removeTones) };
    case "prose": {
      const text = content.text.map((run) =>
        typeof run === "string" ? run : run.map(removeReading),
      );
      return { ...content, text };
    }
    case "recordings": {
      const recordings = content.recordings.map((recording, clipIndex) =>
        concealRecording(recording, options.getClipUrl(clipIndex)),
      );
      return { ...content, recordings };
    }
    case "tone":
      return content;
    case "audio":
    case "strokes":
      // Only an item that an editor wrote can have these, and they need all their fields to be drawn.
      return content;
  }
}

function concealItem(item: ExamItem, options: ConcealOptions): ExamQuestion["item"] {
  const concealAll = (contents: ItemContent[]): ItemContent[] =>
    contents.map((content) => concealContent(content, options));
  const fields = { instruction: item.instruction, prompt: concealAll(item.prompt) };
  switch (item.kind) {
    case "choice":
      return { ...fields, kind: item.kind, options: concealAll(item.options) };
    case "order":
      return {
        ...fields,
        kind: item.kind,
        prefix: concealText(item.prefix, options),
        suffix: concealText(item.suffix, options),
        tiles: concealAll(item.tiles),
      };
    case "handwriting":
      return { ...fields, kind: item.kind };
  }
}

/** Reduces a task to what its screen shows: no answer key, ids, hidden text or hidden readings. */
export function concealTask(task: ExamTask, options: ConcealOptions): ExamQuestion {
  return {
    section: task.section,
    passage: task.passage.map(({ speaker, tokens }) => ({
      speaker: concealText(speaker, options),
      tokens: concealText(tokens, options),
    })),
    item: concealItem(task.item, options),
  };
}
