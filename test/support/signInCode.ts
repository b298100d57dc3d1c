/** The code in the first message to `email`. `messages` is newest first. */
export function findSignInCode(
  messages: readonly { to: string; text: string }[],
  email: string,
): string {
  const code = messages.find((message) => message.to === email)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No sign-in code was sent to ${email}`);
  return code;
}
