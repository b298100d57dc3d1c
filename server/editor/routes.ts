import {
  characterDocumentEndpoints,
  listEditedCharactersEndpoint,
  readStrokeFileEndpoint,
} from "@tonada/core/contract/editor/character";
import { getOverviewEndpoint } from "@tonada/core/contract/editor/overview";
import type { FastifyInstance } from "fastify";
import { BYTES_PER_MEGABYTE } from "../http/readUpload";
import { registerEndpoint } from "../http/registerEndpoint";
import { registerAccountRoutes } from "./accountRoutes";
import { characterDocumentType, listEditedCharacters, readStrokeFile } from "./characters";
import { registerDocumentRoutes } from "./documents/routes";
import { registerLessonRoutes } from "./lessons/routes";
import { getOverview } from "./overview";
import { registerWordRoutes } from "./words/routes";
import { registerWordSheetRoutes } from "./wordSheet/routes";

export function registerEditorRoutes(app: FastifyInstance): void {
  registerEndpoint(app, getOverviewEndpoint, ({ context }) => getOverview(context.database));
  registerLessonRoutes(app);
  registerWordRoutes(app);
  registerWordSheetRoutes(app);
  registerDocumentRoutes(app, characterDocumentEndpoints, characterDocumentType);
  registerEndpoint(app, listEditedCharactersEndpoint, async ({ context }) => ({
    characters: await listEditedCharacters(context.database),
  }));
  registerEndpoint(app, readStrokeFileEndpoint, ({ file }) => readStrokeFile(file.path), {
    maxFileBytes: BYTES_PER_MEGABYTE,
  });
  registerAccountRoutes(app);
}
