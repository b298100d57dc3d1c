import { createContext } from "./context";
import { unwrapQueryError } from "./database/errors";
import { parseSettings, settingsSchema } from "./settings";
import { startServer } from "./startServer";
import { registerShutdown, runMain } from "./startup";
import { importVoices } from "./voices/importVoices";
import { createVoiceSource } from "./voices/voiceSource";

/** Where `npm run build` exports the web app. */
const WEB_DIRECTORY = "dist/web";

await runMain(async () => {
  const context = createContext(parseSettings(settingsSchema, { WEB_DIRECTORY, ...process.env }));
  const voiceSource = createVoiceSource(context.settings);
  const server = await startServer(context);
  const { log } = server.app;

  // Lessons work without recordings, so the import runs while the server is already listening.
  const shutdown = new AbortController();
  const voiceImport = importVoices(context, voiceSource, {
    signal: shutdown.signal,
  }).then(
    (result) => log.info(result, "Recordings imported"),
    (error: unknown) => {
      if (shutdown.signal.aborted) return;
      log.warn({ err: unwrapQueryError(error) }, "Recording import stopped");
    },
  );

  registerShutdown(async () => {
    shutdown.abort();
    await voiceImport;
    await server.close();
  });
});
