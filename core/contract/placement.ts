import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { choiceItemSchema } from "./game";
import { levelIdSchema } from "./level";
import { recordingIndexSchema } from "./media";

const placementQuestionSchema = z.object({ levelId: levelIdSchema, item: choiceItemSchema });
export type PlacementQuestion = z.infer<typeof placementQuestionSchema>;

const placementTestSchema = z.object({
  questions: z.array(placementQuestionSchema),
  recordings: recordingIndexSchema,
});
export type PlacementTest = z.infer<typeof placementTestSchema>;

export const getPlacementTestEndpoint = defineEndpoint({
  method: "GET",
  path: "/placement-test",
  summary: "Draw the questions from which a placement test chooses",
  access: "learner",
  response: placementTestSchema,
});
