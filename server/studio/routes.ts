import {
  changeRenderEndpoint,
  getStudioStatusEndpoint,
  getSubjectEndpoint,
  listStudioQueueEndpoint,
  MAX_TAKE_BYTES,
  uploadTakeEndpoint,
} from "@tonada/core/contract/editor/studio";
import { getVideoEndpoint } from "@tonada/core/contract/media";
import type { FastifyInstance } from "fastify";
import { registerEndpoint } from "../http/registerEndpoint";
import { changeRender } from "./changeRender";
import { listQueue } from "./listQueue";
import { listMissingPrograms } from "./processing/ffmpeg";
import { storeTake } from "./storeTake";
import { getSubjectDetail } from "./subjectDetail";
import { getVideo } from "./videos";

export function registerStudioRoutes(app: FastifyInstance): void {
  const { context } = app;

  registerEndpoint(app, getVideoEndpoint, ({ params, user }) => getVideo(context, params.id, user));

  registerEndpoint(app, getStudioStatusEndpoint, async () => ({
    missingPrograms: await listMissingPrograms(context.settings),
  }));

  registerEndpoint(app, listStudioQueueEndpoint, ({ query }) => listQueue(context.database, query));

  registerEndpoint(app, getSubjectEndpoint, ({ params, query }) =>
    getSubjectDetail(context, params.id, query.kind),
  );

  registerEndpoint(
    app,
    uploadTakeEndpoint,
    ({ params: { id, part }, file, user }) =>
      storeTake(context, { subjectId: id, part, filePath: file.path, editorId: user.id }),
    { maxFileBytes: MAX_TAKE_BYTES },
  );

  registerEndpoint(app, changeRenderEndpoint, ({ params, body, user }) =>
    changeRender(context, { ...body, renderId: params.id, editorId: user.id }),
  );
}
