import { NEUTRAL_TONE } from "../../chinese/syllable";
import { listSyllables } from "../../chinese/tokens";
import type { GameItem } from "../../contract/game";
import type { Token } from "../../contract/text";
import { listIndexes, rotate, uniqueBy } from "../collections";
import {
  MAX_GAME_ITEMS,
  MIN_GAME_ITEMS,
  type GameMaterial,
  type ItemsByGameType,
} from "./gameMaterial";
import { collectItems, type WordItemContext } from "./itemFactory";
import { buildToneItem } from "./readingItems";
import { buildMissingStrokeItem, buildStrokeOrderItem, type StrokeCharacter } from "./strokeItems";
import {
  buildDictationItem,
  buildMissingSyllableItem,
  buildSyllableOrderItem,
  listIsolatedSyllables,
} from "./syllableItems";
import { buildListeningItem, buildMeaningItem } from "./wordItems";

const SEQUENCE_LENGTH = 3;
const MAX_SOUND_SYLLABLES = 2;

export function listShortSounds(sounds: readonly Token[]): Token[] {
  const shortSounds = sounds.filter((sound) => {
    const syllables = listSyllables([sound]);
    return (
      syllables.length <= MAX_SOUND_SYLLABLES && syllables.some(({ tone }) => tone !== NEUTRAL_TONE)
    );
  });
  return uniqueBy(shortSounds, (sound) => sound.pinyinNumbered.toLowerCase());
}

/** The games of HSK 0, which work on sounds and strokes and need no hanzi to be read. */
export function buildBeginnerItems(
  material: GameMaterial,
  context: WordItemContext,
): ItemsByGameType {
  const { focusWords, random } = context;
  const sounds = listShortSounds(material.sounds);
  const syllables = listIsolatedSyllables(material.sounds);

  function collectStrokeOrSyllableItems(
    buildStrokeItem: (character: StrokeCharacter) => GameItem | null,
    buildSyllableItem: (sequence: Token[]) => GameItem | null,
  ): GameItem[] {
    const characters = random.shuffle(material.characters);
    const strokeItems = collectItems(characters, MIN_GAME_ITEMS, buildStrokeItem);
    const shuffled = random.shuffle(syllables);
    const sequences = uniqueBy(
      listIndexes(shuffled.length).map((index) =>
        rotate(shuffled, index * (SEQUENCE_LENGTH - 1)).slice(0, SEQUENCE_LENGTH),
      ),
      ([first]) => first?.pinyinNumbered ?? "",
    );
    const missingCount = MIN_GAME_ITEMS - strokeItems.length;
    return [...strokeItems, ...collectItems(sequences, missingCount, buildSyllableItem)];
  }

  return {
    matchMeaning: collectItems(random.shuffle(focusWords), MIN_GAME_ITEMS, (word) =>
      buildMeaningItem(word, context),
    ),
    audioToHanzi: collectItems(random.shuffle(focusWords), MIN_GAME_ITEMS, (word) =>
      buildListeningItem(word, context, "text"),
    ),
    choosePinyin: collectItems(random.shuffle(sounds), MAX_GAME_ITEMS, (sound) =>
      buildDictationItem(sound, sounds, context),
    ),
    orderWords: collectStrokeOrSyllableItems(
      (character) => buildStrokeOrderItem(character, context),
      (sequence) => buildSyllableOrderItem(sequence, context),
    ),
    fillBlank: collectStrokeOrSyllableItems(
      (character) => buildMissingStrokeItem(character, context),
      (sequence) => buildMissingSyllableItem(sequence, syllables, context),
    ),
    chooseTone: collectItems(random.shuffle(sounds), MAX_GAME_ITEMS, (sound) =>
      buildToneItem(sound, context),
    ),
  };
}
