import {
  issueDiplomaEndpoint,
  listDiplomasEndpoint,
  renameDiplomaEndpoint,
  verifyDiplomaEndpoint,
} from "@tonada/core/contract/diploma";
import { secondsInHour } from "date-fns/constants";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { registerEndpoint } from "../http/registerEndpoint";
import type { RateLimit } from "../rateLimits/rateLimit";
import {
  findDiplomaBySerial,
  issueDiploma,
  listDiplomas,
  renameDiploma,
  serializeDiploma,
} from "./diplomas";
import { findMissingGlyph } from "./pdf/fonts";
import { renderVerificationPage } from "./verificationPage";

const RENDER_LIMIT: RateLimit = { name: "diploma", maxCount: 60, windowSec: secondsInHour };

function removeUnprintableCharacters(name: string): string {
  return [...name].filter((character) => findMissingGlyph(character) === undefined).join("");
}

export function registerDiplomaRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { database, settings } = context;
  const getPublicUrl = ({ protocol, host }: FastifyRequest): string =>
    settings.PUBLIC_URL ?? `${protocol}://${host}`;

  registerEndpoint(app, listDiplomasEndpoint, async ({ user }) => ({
    diplomas: (await listDiplomas(database, user.id)).map(serializeDiploma),
  }));

  registerEndpoint(
    app,
    issueDiplomaEndpoint,
    async ({ user, body, request }) => {
      const fullName = body.fullName ?? removeUnprintableCharacters(user.displayName ?? "");
      const diplomaRequest = { userId: user.id, fullName, publicUrl: getPublicUrl(request) };
      return serializeDiploma(await issueDiploma(context, body.levelId, diplomaRequest));
    },
    { rateLimit: RENDER_LIMIT },
  );

  registerEndpoint(
    app,
    renameDiplomaEndpoint,
    async ({ user, params, body: { fullName }, request }) => {
      const diplomaRequest = { userId: user.id, fullName, publicUrl: getPublicUrl(request) };
      return serializeDiploma(await renameDiploma(context, params.id, diplomaRequest));
    },
    { rateLimit: RENDER_LIMIT },
  );

  registerEndpoint(app, verifyDiplomaEndpoint, async ({ params, reply }) => {
    const diploma = await findDiplomaBySerial(database, params.serial);
    return reply
      .code(diploma ? 200 : 404)
      .type("text/html; charset=utf-8")
      .send(renderVerificationPage(diploma, settings.SCHOOL_NAME));
  });
}
