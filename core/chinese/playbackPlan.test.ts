import { expect, test } from "vitest";
import { buildTokens } from "../../test/support/tokens";
import { findActiveSyllableIndex, planPlayback } from "./playbackPlan";

const buildRecordings = (...keys) =>
  Object.fromEntries(
    keys.map((key) => [key, { url: key, durationSec: 1, byteCount: 1, cues: [] }]),
  );
const listUrls = (plan) => plan.clips.map((clip) => clip.recording.url);

test("plays a word from its own recording", () => {
  const plan = planPlayback(
    buildTokens("你好 ni3 hao3"),
    buildRecordings("你好/ni3 hao3", "ni2", "hao3"),
  );
  expect(listUrls(plan)).toEqual(["你好/ni3 hao3"]);
});

test("plays an unrecorded word by syllable, in spoken tones", () => {
  const plan = planPlayback(buildTokens("你好 ni3 hao3"), buildRecordings("ni2", "ni3", "hao3"));
  expect(listUrls(plan)).toEqual(["ni2", "hao3"]);
  expect(plan.isSyllableBySyllable).toBe(true);
});

test("plays by syllable where a tone changes across words", () => {
  const plan = planPlayback(
    buildTokens("很 hen3", "好 hao3"),
    buildRecordings("很/hen3", "好/hao3", "hen2"),
  );
  expect(listUrls(plan)).toEqual(["hen2", "好/hao3"]);
});

test("never plays a word's recording for another reading", () => {
  const plan = planPlayback(buildTokens("长 zhang3"), buildRecordings("长/chang2", "zhang3"));
  expect(listUrls(plan)).toEqual(["zhang3"]);
});

test("flags an erhua word that is played in its plain form", () => {
  expect(planPlayback(buildTokens("哪儿 na3 r5"), buildRecordings("na3")).omitsErhua).toBe(true);
});

test("returns null when a syllable has no recording", () => {
  expect(planPlayback(buildTokens("你好 ni3 hao3"), buildRecordings("hao3"))).toBeNull();
});

test("finds the active syllable from the cues", () => {
  const recording = { durationSec: 1, cues: [{ startSec: 0.1 }, { startSec: 0.3 }] };
  const clip = { recording, firstSyllableIndex: 2, syllableCount: 2 };
  expect([0, 0.2, 0.35].map((timeSec) => findActiveSyllableIndex(clip, timeSec))).toEqual([
    2, 2, 3,
  ]);
});
