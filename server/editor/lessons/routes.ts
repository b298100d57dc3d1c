import {
  createLessonEndpoint,
  generateExercisesEndpoint,
  generateWordStepsEndpoint,
  lessonDocumentEndpoints,
  listEditorLessonsEndpoint,
  moveLessonEndpoint,
  previewLessonEndpoint,
  renameUnitEndpoint,
} from "@tonada/core/contract/editor/lesson";
import type { FastifyInstance } from "fastify";
import { registerEndpoint } from "../../http/registerEndpoint";
import { registerDocumentRoutes } from "../documents/routes";
import { createLesson } from "./createLesson";
import { generateExerciseSteps, generateWordSteps } from "./generateSteps";
import { buildPreviewBundle, lessonDocumentType } from "./lessonDocument";
import { moveLesson, renameUnit } from "./lessonOrder";
import { getStoredLesson, listEditorLessons } from "./lessonRows";

export function registerLessonRoutes(app: FastifyInstance): void {
  const { database, clock } = app.context;

  registerDocumentRoutes(app, lessonDocumentEndpoints, lessonDocumentType);

  registerEndpoint(app, listEditorLessonsEndpoint, async ({ query }) => ({
    lessons: await listEditorLessons(database, query.levelId),
  }));

  registerEndpoint(app, createLessonEndpoint, async ({ body, user }) => ({
    id: await createLesson(database, body, { editorId: user.id, now: clock.now() }),
  }));

  registerEndpoint(app, generateWordStepsEndpoint, async ({ params, body }) => {
    const lesson = await getStoredLesson(database, params.id);
    return { steps: await generateWordSteps(database, lesson, [body.wordId]) };
  });

  registerEndpoint(app, generateExercisesEndpoint, async ({ params, body }) => {
    const lesson = await getStoredLesson(database, params.id);
    return { steps: await generateExerciseSteps(database, lesson, body) };
  });

  registerEndpoint(app, previewLessonEndpoint, ({ params }) =>
    buildPreviewBundle(database, params.id),
  );

  registerEndpoint(app, moveLessonEndpoint, ({ params, body }) =>
    moveLesson(database, params.id, body, clock.now()),
  );

  registerEndpoint(app, renameUnitEndpoint, ({ body }) => renameUnit(database, body, clock.now()));
}
