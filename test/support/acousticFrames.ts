import { parseSyllables } from "@tonada/core/chinese/syllable";
import {
  CLASS_NAMES,
  type AcousticFrames,
  type OutputName,
} from "@tonada/server/pronunciation/model/acousticFrames";

type FrameLabels = Partial<Record<OutputName, string>>;

const DEFAULT_FRAME_COUNT = 15;
const STATES = ["onset", "nucleus", "coda"];

function listFrameLabels(item: string): FrameLabels[] {
  const [pinyin = "", frameCount = DEFAULT_FRAME_COUNT] = item.split(":");
  const length = Number(frameCount);
  const [syllable] = pinyin === "_" ? [] : parseSyllables(pinyin);
  return Array.from({ length }, (_, frame) =>
    syllable
      ? {
          ...syllable,
          tone: String(syllable.tone),
          state: STATES[Math.floor((3 * frame) / length)],
        }
      : { state: "silence" },
  );
}

/**
 * The output of a perfect acoustic model for `spoken`, such as `ni2 _:50 hao3:20`. `_` is silence,
 * and a number after a colon is a length in frames.
 */
export function buildFrames(spoken: string): AcousticFrames {
  const labels = spoken.split(" ").flatMap(listFrameLabels);
  const buildOutput = (output: OutputName): Float32Array[] =>
    CLASS_NAMES[output].map((name) =>
      Float32Array.from(labels, (frame) => (name === frame[output] ? 0 : -8)),
    );
  return {
    frameCount: labels.length,
    logProbabilities: {
      state: buildOutput("state"),
      initial: buildOutput("initial"),
      final: buildOutput("final"),
      tone: buildOutput("tone"),
    },
    pitchHz: Float32Array.from(labels, ({ state }) => (state === "silence" ? 0 : 200)),
  };
}
