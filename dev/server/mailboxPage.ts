import escapeHtml from "escape-html";
import type { ReceivedMessage } from "./mailbox";

const RELOAD_INTERVAL_SEC = 5;

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; }
  article { margin: 1rem 0; padding: 0 1.25rem; border: 1px solid #8886; border-radius: 1rem; }
  pre { font: inherit; white-space: pre-wrap; }`;

function renderMessage({ to, subject, text, receivedAt }: ReceivedMessage): string {
  return `<article>
    <h2>${escapeHtml(subject)}</h2>
    <small>To ${escapeHtml(to)} at ${new Date(receivedAt).toLocaleTimeString()}</small>
    <pre>${escapeHtml(text)}</pre>
  </article>`;
}

export function renderMailboxPage(messages: readonly ReceivedMessage[]): string {
  return `<!doctype html>
  <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="refresh" content="${RELOAD_INTERVAL_SEC}">
    <title>Tonada dev mailbox</title>
    <style>${STYLE}</style>
    <h1>Dev mailbox</h1>
    ${messages.map(renderMessage).join("") || "<p>No mail yet. Request a sign-in code in the app.</p>"}
  </html>`;
}
