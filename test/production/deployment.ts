import {
  createSessionEndpoint,
  requestCodeEndpoint,
  type TokenPair,
} from "@tonada/core/contract/auth";
import type { MailMessage } from "@tonada/server/mail/mailer";
import type { Environment } from "@tonada/server/settings";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll } from "vitest";
import { startMailbox } from "../../dev/server/mailbox";
import { createTemporaryStorage } from "../../dev/server/temporaryStorage";
import {
  buildProcessEnvironment,
  startServerProcess,
  type ServerProcess,
} from "../support/serverProcess";
import { findSignInCode } from "../support/signInCode";

export interface Deployment {
  environment: Environment;
  startProcess(overrides?: Environment): Promise<ServerProcess>;
  /** Requests a code from `sender`, reads it from the mailbox, and presents it to `verifier`. */
  signIn(email: string, sender: ServerProcess, verifier?: ServerProcess): Promise<TokenPair>;
}

/**
 * An empty database, a media directory and an SMTP server for one test file. The course directory is
 * empty, so that processes start quickly.
 */
export async function createDeployment(): Promise<Deployment> {
  const storage = await createTemporaryStorage();
  const mailbox = await startMailbox(0);
  const courseDirectory = await mkdtemp(path.join(tmpdir(), "tonada-course-"));
  const environment = {
    ...buildProcessEnvironment(storage),
    SMTP_URL: mailbox.smtpUrl,
    COURSE_DIRECTORY: courseDirectory,
  };
  const servers: ServerProcess[] = [];
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await mailbox.close();
    await storage.remove();
    await rm(courseDirectory, { recursive: true });
  });

  return {
    environment,
    async startProcess(overrides) {
      const server = await startServerProcess({ ...environment, ...overrides });
      servers.push(server);
      return server;
    },
    async signIn(email, sender, verifier = sender) {
      await sender.visitor.call(requestCodeEndpoint, { body: { email } });
      const response = await fetch(`${mailbox.pageUrl}/messages.json`);
      const code = findSignInCode((await response.json()) as MailMessage[], email);
      return verifier.visitor.call(createSessionEndpoint, { body: { email, code } });
    },
  };
}
