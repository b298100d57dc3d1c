import { expect } from "@playwright/test";
import type { ReceivedMessage } from "../../../dev/server/mailbox";
import { findSignInCode } from "../../support/signInCode";

export class MailboxClient {
  constructor(private readonly mailboxUrl: string) {}

  /** Newest first. */
  async listMessages(email: string): Promise<ReceivedMessage[]> {
    const response = await fetch(`${this.mailboxUrl}/messages.json`);
    const messages = (await response.json()) as ReceivedMessage[];
    return messages.filter((message) => message.to === email);
  }

  /** Waits for a first message to `email`, and returns the code in the newest one. */
  async readSignInCode(email: string): Promise<string> {
    await expect.poll(() => this.listMessages(email)).not.toHaveLength(0);
    return findSignInCode(await this.listMessages(email), email);
  }
}
