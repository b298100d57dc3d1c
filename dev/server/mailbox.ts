import { listenOnPort } from "@tonada/server/http/listenOnPort";
import type { MailMessage } from "@tonada/server/mail/mailer";
import Fastify from "fastify";
import { simpleParser } from "mailparser";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";
import { renderMailboxPage } from "./mailboxPage";

export interface ReceivedMessage extends MailMessage {
  receivedAt: string;
}

export interface Mailbox {
  smtpUrl: string;
  pageUrl: string;
  close(): Promise<void>;
}

/** The mailbox shows every sign-in code, so it is not reachable from the LAN. */
const HOST = "127.0.0.1";
const MAX_MESSAGES = 1000;

function createSmtpServer(onMessage: (message: ReceivedMessage) => void): SMTPServer {
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(", ");
        onMessage({ to, subject, text, receivedAt: new Date().toISOString() });
        done();
      }, done);
    },
  });
  return server.on("error", (error) => console.error(`Dev mailbox: ${error.message}`));
}

/** Receives SMTP on `smtpPort`, and shows the messages, newest first, over HTTP on `pagePort`. */
export async function startMailbox(pagePort: number, smtpPort = 0): Promise<Mailbox> {
  let messages: ReceivedMessage[] = [];
  const smtpServer = createSmtpServer((message) => {
    messages = [message, ...messages].slice(0, MAX_MESSAGES);
  });
  await once(smtpServer.listen(smtpPort, HOST), "listening");

  const pageServer = Fastify();
  pageServer.get("/", (_request, reply) =>
    reply.type("text/html").send(renderMailboxPage(messages)),
  );
  pageServer.get("/messages.json", async () => messages);

  return {
    smtpUrl: `smtp://${HOST}:${(smtpServer.server.address() as AddressInfo).port}`,
    pageUrl: `http://${HOST}:${await listenOnPort(pageServer, HOST, pagePort)}`,
    async close() {
      await pageServer.close();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
