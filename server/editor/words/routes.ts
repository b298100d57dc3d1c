import { formatWordZhuyin } from "@tonada/core/chinese/zhuyin";
import {
  listCharacterFormsEndpoint,
  listEditorWordsEndpoint,
  listWordLessonsEndpoint,
  proposeWordFormsEndpoint,
  wordDocumentEndpoints,
} from "@tonada/core/contract/editor/word";
import type { FastifyInstance } from "fastify";
import { registerEndpoint } from "../../http/registerEndpoint";
import { registerDocumentRoutes } from "../documents/routes";
import { wordDocumentType } from "./wordDocument";
import { listEditorWords, listWordLessons } from "./wordRows";

export function registerWordRoutes(app: FastifyInstance): void {
  const { database } = app.context;

  registerDocumentRoutes(app, wordDocumentEndpoints, wordDocumentType);

  registerEndpoint(app, listEditorWordsEndpoint, async () => ({
    words: await listEditorWords(database),
  }));

  registerEndpoint(app, listWordLessonsEndpoint, async ({ params }) => ({
    lessons: await listWordLessons(database, params.id),
  }));

  registerEndpoint(app, proposeWordFormsEndpoint, async ({ query }) => {
    const { proposeWordForms } = await import("../dictionaries");
    const forms = proposeWordForms(query.simplified);
    return { ...forms, zhuyin: formatWordZhuyin(forms.pinyinNumbered) };
  });

  registerEndpoint(app, listCharacterFormsEndpoint, async () => {
    const { indexCharacterForms } = await import("../dictionaries");
    return indexCharacterForms();
  });
}
