import { planPlayback } from "../chinese/playbackPlan";
import { createWordToken } from "../chinese/tokens";
import { hanziSchema } from "../contract/character";
import type { LessonBundle } from "../contract/lesson";
import type { Recording, RecordingIndex } from "../contract/media";
import type { Token } from "../contract/text";
import type { DictionaryEntry } from "../contract/word";
import { listLessonItems } from "../rules/answers";
import { collectReferences } from "./contentReferences";

/** What must be on the device, besides a lesson or dictionary entry itself, to use it offline. */
export interface DownloadPlan {
  recordings: Recording[];
  /** In both scripts. */
  characters: string[];
}

interface SpokenText {
  id?: string;
  tokens: Token[];
}

/** An index also has syllables for words with a recording of their own; those are never played. */
function listPlayedRecordings(texts: SpokenText[], recordings: RecordingIndex): Recording[] {
  const clips = texts.flatMap(
    ({ id, tokens }) => planPlayback(tokens, recordings, id)?.clips ?? [],
  );
  return [...new Set(clips.map(({ recording }) => recording))];
}

function listCharacters(words: Pick<Token, "simplified" | "traditional">[]): string[] {
  const characters = words.flatMap(({ simplified, traditional }) => [
    ...simplified,
    ...traditional,
  ]);
  return [...new Set(characters)].filter((hanzi) => hanziSchema.safeParse(hanzi).success);
}

/** A review card plays the word and its first sentence. */
export function planWordDownload({
  word,
  sentences,
  recordings,
}: Pick<DictionaryEntry, "word" | "sentences" | "recordings">): DownloadPlan {
  const texts = [{ tokens: [createWordToken(word)] }, ...sentences.slice(0, 1)];
  return {
    recordings: listPlayedRecordings(texts, recordings),
    characters: listCharacters([word]),
  };
}

export function planLessonDownload(bundle: LessonBundle): DownloadPlan {
  const { lesson, games, sentences, words, recordings } = bundle;
  const { steps } = lesson;
  const tokenRuns = [
    ...collectReferences([steps, games]).tokenRuns,
    ...words.map((word) => [createWordToken(word)]),
  ];
  const writtenWords = steps.flatMap((step) => (step.kind === "handwriting" ? step.word : []));
  const drawnCharacters = listLessonItems({ steps, games })
    .flatMap((item) => [...item.prompt, ...(item.kind === "choice" ? item.options : item.tiles)])
    .filter((content) => content.kind === "strokes")
    .map(({ hanzi }) => ({ simplified: hanzi, traditional: hanzi }));
  return {
    recordings: listPlayedRecordings(
      [...sentences, ...tokenRuns.map((tokens) => ({ tokens }))],
      recordings,
    ),
    characters: listCharacters([...words, ...writtenWords, ...drawnCharacters]),
  };
}
