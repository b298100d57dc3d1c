import { expect, it } from "vitest";
import { parseSettings, settingsSchema } from "./settings";

const REQUIRED_ENVIRONMENT = {
  DATABASE_URL: "postgres://tonada:secret@database.test/tonada",
  TOKEN_SECRET: "x".repeat(32),
  SMTP_URL: "smtps://user:secret@mail.test",
  MAIL_FROM: "Tonada <hola@tonada.test>",
};

function parseWith(overrides: Record<string, string>) {
  return parseSettings(settingsSchema, { ...REQUIRED_ENVIRONMENT, ...overrides });
}

it.each(Object.keys(REQUIRED_ENVIRONMENT))("%s has no default", (name) => {
  expect(() => parseWith({ [name]: "" })).toThrow(`${name}: Required`);
});

it("trusts no proxy and no other origin by default", () => {
  expect(parseWith({})).toMatchObject({
    CORS_ORIGINS: [],
    TRUSTED_PROXIES: [],
    RATE_LIMIT_FACTOR: 1,
  });
});

it("splits a list at commas", () => {
  const { CORS_ORIGINS } = parseWith({ CORS_ORIGINS: "https://a.test, https://b.test" });
  expect(CORS_ORIGINS).toEqual(["https://a.test", "https://b.test"]);
});

it.each([
  ["TOKEN_SECRET", "short"],
  ["RATE_LIMIT_FACTOR", "0"],
  ["PORT", "http"],
  ["DATABASE_URL", "mysql://database.test"],
])("refuses %s=%s", (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(name);
});
