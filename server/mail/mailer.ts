import { createTransport } from "nodemailer";
import { ApiError } from "../http/ApiError";

/** Plain text only, so user input in a message is never markup. */
export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMessage(message: MailMessage): Promise<void>;
}

/** A user is waiting for the reply, and nodemailer's default timeouts are minutes long. */
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMessage(message) {
      await transport.sendMail({ ...message, from }).catch((cause: unknown) => {
        throw new ApiError(
          503,
          "mail_unavailable",
          "No pudimos enviar el correo. Inténtalo de nuevo en unos minutos.",
          { cause },
        );
      });
    },
  };
}
