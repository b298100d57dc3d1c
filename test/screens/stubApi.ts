// Replies for one learner and the sample course. Each is validated against its endpoint's contract.
import { requestCodeEndpoint } from "@tonada/core/contract/auth";
import { getCharacterEndpoint } from "@tonada/core/contract/character";
import { listDiplomasEndpoint } from "@tonada/core/contract/diploma";
import { getExamOverviewEndpoint, getSittingEndpoint } from "@tonada/core/contract/exam";
import { getLeaderboardEndpoint } from "@tonada/core/contract/leaderboard";
import { getLessonEndpoint, listLessonsEndpoint } from "@tonada/core/contract/lesson";
import { listLevelsEndpoint } from "@tonada/core/contract/level";
import { getPlacementTestEndpoint } from "@tonada/core/contract/placement";
import { setPasswordEndpoint } from "@tonada/core/contract/profile";
import { getSoundDrillEndpoint, listSoundScoresEndpoint } from "@tonada/core/contract/sound";
import { getLegalLinksEndpoint } from "@tonada/core/contract/subscription";
import { syncEndpoint } from "@tonada/core/contract/sync";
import { getAccountEndpoint, updateAccountEndpoint } from "@tonada/core/contract/user";
import {
  getDictionaryEntryEndpoint,
  getSyllableEndpoint,
  listLearnerWordsEndpoint,
  listWordsEndpoint,
} from "@tonada/core/contract/word";
import { EMPTY_LEARNER_STATE } from "@tonada/core/rules/learnerState";
import { usePreferences } from "@/src/settings/preferences";
import { DIPLOMA, buildSitting, LESSONS, LEVELS, STROKE, USER, WORDS } from "./stubData";

function buildAccount(userFields) {
  return {
    user: { ...USER, ...usePreferences.getState(), ...userFields },
    entitlement: { userId: USER.id, premium: false, plan: null, status: "none", expiresAt: null },
  };
}

function buildSyncResponse({ items }) {
  const schedule = { ease: 2.5, intervalDays: 1, reps: 0, lapses: 0, lastRatingId: null };
  const dueCard = { ...schedule, wordId: WORDS[0].id, dueAt: USER.createdAt };
  return {
    results: items.map(({ id }) => ({ id, status: 200 })),
    state: { ...EMPTY_LEARNER_STATE, cards: [dueCard] },
    isPartial: false,
    preferences: usePreferences.getState(),
  };
}

function buildLessonBundle(lessonId) {
  const { content, ...lesson } = LESSONS.find(({ id }) => id === lessonId);
  return { ...content, lesson: { ...lesson, steps: content.steps }, words: WORDS, recordings: {} };
}

const LEADERBOARD = {
  entries: [{ ...USER, position: 1, score: 30, isMe: true }],
  participantCount: 1,
  resetsAt: "2100-01-04T00:00:00.000Z",
};
const EXAM_OVERVIEW = {
  openSittingId: null,
  recentSittings: [],
  bestScore: 0,
  lessonCount: LESSONS.length,
  doneLessonCount: 0,
  isLevelFinished: true,
};

/** `id` is the last segment of the request's path. */
const HANDLERS = [
  [requestCodeEndpoint, () => undefined],
  [setPasswordEndpoint, () => undefined],
  [getAccountEndpoint, ({ userFields }) => buildAccount(userFields)],
  [updateAccountEndpoint, ({ body }) => buildAccount(body)],
  [syncEndpoint, ({ body }) => buildSyncResponse(body)],
  [listLevelsEndpoint, () => ({ levels: LEVELS })],
  // Only the first lesson is listed, because the later ones would be locked.
  [listLessonsEndpoint, () => ({ lessons: LESSONS.slice(0, 1) })],
  [getLessonEndpoint, ({ id }) => buildLessonBundle(id)],
  [listWordsEndpoint, () => ({ words: WORDS })],
  [listLearnerWordsEndpoint, () => ({ words: WORDS.slice(0, 1) })],
  [listSoundScoresEndpoint, () => ({ sounds: [] })],
  [getSoundDrillEndpoint, () => ({ pairs: [], items: [], recordings: {} })],
  [getPlacementTestEndpoint, () => ({ questions: [], recordings: {} })],
  [
    getDictionaryEntryEndpoint,
    ({ id }) => ({
      ...buildLessonBundle(LESSONS[0].id),
      word: WORDS.find((word) => word.id === id),
      characterParts: [],
      relatedWords: [],
    }),
  ],
  [getSyllableEndpoint, () => ({ words: WORDS, recordings: {} })],
  [getCharacterEndpoint, ({ id }) => ({ hanzi: id, strokes: [STROKE] })],
  [getLeaderboardEndpoint, () => LEADERBOARD],
  [getExamOverviewEndpoint, () => EXAM_OVERVIEW],
  [getSittingEndpoint, ({ id }) => buildSitting(id)],
  [listDiplomasEndpoint, () => ({ diplomas: [DIPLOMA] })],
  [getLegalLinksEndpoint, () => ({ termsUrl: null, privacyUrl: null })],
];

/** An axios adapter. `userFields` override those of `USER`. */
export function createStubAdapter(userFields) {
  return async ({ method, url, data }) => {
    const handler = HANDLERS.find(
      ([endpoint]) =>
        endpoint.method === method.toUpperCase() &&
        new RegExp(`^${endpoint.path.replace(/:\w+/g, "[^/]+")}$`).test(url),
    );
    try {
      if (!handler) throw new Error("No handler");
      const [endpoint, buildResponse] = handler;
      const id = decodeURIComponent(url.split("/").at(-1));
      const response = buildResponse({ id, body: data && JSON.parse(data), userFields });
      return { status: 200, data: endpoint.response?.parse(response) };
    } catch (error) {
      // A screen would show this as an ordinary failed request, so it is logged to fail the test.
      console.error(`Stub of ${method} ${url} failed: ${error}`);
      throw error;
    }
  };
}
