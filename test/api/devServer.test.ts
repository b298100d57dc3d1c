import { createSessionEndpoint } from "@tonada/core/contract/auth";
import { getAccountEndpoint } from "@tonada/core/contract/user";
import { createSmtpMailer } from "@tonada/server/mail/mailer";
import { users } from "@tonada/server/users/tables";
import { afterAll, describe, expect, it } from "vitest";
import logins from "../../dev/logins.json";
import { startMailbox } from "../../dev/server/mailbox";
import { seedLogins } from "../../dev/server/seedLogins";
import { createApiClient } from "../support/apiClient";
import { startTestServer } from "../support/testServer";

describe("the test logins", async () => {
  const server = await startTestServer();
  afterAll(() => server.close());
  await seedLogins(server.context);

  async function signIn(body: { email: string; password: string }) {
    const { accessToken } = await server.visitor.call(createSessionEndpoint, { body });
    return createApiClient(server.app, accessToken).call(getAccountEndpoint);
  }

  it.each([
    ["free", "learner", false],
    ["premium", "learner", true],
    ["editor", "editor", true],
  ] as const)("%s is an onboarded %s with premium %s", async (name, role, premium) => {
    expect(await signIn(logins[name])).toMatchObject({
      user: { role, displayName: expect.any(String), country: expect.any(String) },
      entitlement: { premium },
    });
  });

  it("keep their progress when seeded again", async () => {
    await server.database.update(users).set({ xp: 30 });
    await seedLogins(server.context);
    expect((await signIn(logins.free)).user.xp).toBe(30);
  });
});

describe("the mailbox", async () => {
  const mailbox = await startMailbox(0);
  afterAll(() => mailbox.close());
  const mailer = createSmtpMailer(mailbox.smtpUrl, "hola@tonada.test");
  await mailer.sendMessage({ to: "ana@tonada.test", subject: "Uno", text: "<b>hola</b>" });
  await mailer.sendMessage({ to: "diego@tonada.test", subject: "Dos", text: "¡你好!" });

  it("lists messages newest first", async () => {
    expect(await (await fetch(`${mailbox.pageUrl}/messages.json`)).json()).toMatchObject([
      { to: "diego@tonada.test", text: expect.stringContaining("¡你好!") },
      { to: "ana@tonada.test" },
    ]);
  });

  it("shows a message as text on its page", async () => {
    expect(await (await fetch(mailbox.pageUrl)).text()).toContain("&lt;b&gt;hola&lt;/b&gt;");
  });
});
