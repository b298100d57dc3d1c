import type { DocumentEndpoints } from "@tonada/core/contract/editor/document";
import type { FastifyInstance } from "fastify";
import { registerEndpoint } from "../../http/registerEndpoint";
import { changeDocument, deleteDocument } from "./changeDocument";
import type { DocumentType } from "./DocumentType";
import { readDocument } from "./readDocument";

export function registerDocumentRoutes<Content>(
  app: FastifyInstance,
  endpoints: DocumentEndpoints<Content>,
  type: DocumentType<Content>,
): void {
  const { database, clock } = app.context;

  registerEndpoint(app, endpoints.get, ({ params }) => readDocument(database, type, params.id));

  registerEndpoint(app, endpoints.change, ({ params, body, user }) =>
    changeDocument(database, type, params.id, body, { editorId: user.id, now: clock.now() }),
  );

  registerEndpoint(app, endpoints.delete, ({ params, body }) =>
    deleteDocument(database, type, params.id, body.baseRevision),
  );
}
