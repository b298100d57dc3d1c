import type { ChoiceItem, ItemContent } from "../contract/game";
import type { Token } from "../contract/text";
import { listShortSounds } from "../course/games/beginnerGames";
import { createProse } from "../course/games/itemFactory";
import { buildPinyinItem, buildToneItem } from "../course/games/readingItems";
import { buildDictationItem } from "../course/games/syllableItems";
import { formatMeanings } from "../course/games/wordItems";
import type { PoolWord } from "../course/games/wordPool";
import { listSounds } from "../course/lessons/collectGameMaterial";
import { findAudioContent, type Candidate, type ExamContext, type ExamLesson } from "./candidate";

interface SoundItemBuilders {
  buildAudioItem: (sound: Token, lessonSounds: readonly Token[]) => ChoiceItem | null;
  /** Asks the same of a word without a recording, from memory. */
  buildFallbackItem: (word: PoolWord) => ChoiceItem | null;
}

function replaceAudio(item: ChoiceItem | null, replacement: ItemContent): ChoiceItem | null {
  if (!item) return null;
  const prompt = item.prompt.map((content) => (content.kind === "audio" ? replacement : content));
  return { ...item, prompt };
}

function listSoundCandidates(
  lesson: ExamLesson,
  context: ExamContext,
  { buildAudioItem, buildFallbackItem }: SoundItemBuilders,
): Candidate[] {
  const sounds = listShortSounds(listSounds(lesson.steps));
  return sounds.flatMap((sound): Candidate[] => {
    const topic = sound.pinyinNumbered.toLowerCase();
    const audio = findAudioContent([sound], context);
    if (audio)
      return [{ topic, buildItem: () => replaceAudio(buildAudioItem(sound, sounds), audio) }];
    const word = context.pool.findWord(sound.wordId);
    return word ? [{ topic, isFallback: true, buildItem: () => buildFallbackItem(word) }] : [];
  });
}

export function listToneCandidates(lesson: ExamLesson, context: ExamContext): Candidate[] {
  return listSoundCandidates(lesson, context, {
    buildAudioItem: (sound) => buildToneItem(sound, context),
    buildFallbackItem: (word) =>
      replaceAudio(buildToneItem(word.token, context), createProse(formatMeanings(word))),
  });
}

export function listDictationCandidates(lesson: ExamLesson, context: ExamContext): Candidate[] {
  return listSoundCandidates(lesson, context, {
    buildAudioItem: (sound, lessonSounds) => buildDictationItem(sound, lessonSounds, context),
    buildFallbackItem: (word) => buildPinyinItem(word, context),
  });
}
