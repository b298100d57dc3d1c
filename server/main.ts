import { createContext } from "./context";
import { parseSettings, settingsSchema } from "./settings";
import { startServer } from "./startServer";
import { registerShutdown, runMain } from "./startup";
import { startVoiceImport } from "./voices/backgroundImport";
import { createVoiceSource } from "./voices/voiceSource";

/** Where `npm run build` exports the web app. */
const WEB_DIRECTORY = "dist/web";

await runMain(async () => {
  const context = createContext(parseSettings(settingsSchema, { WEB_DIRECTORY, ...process.env }));
  const voiceSource = createVoiceSource(context.settings);
  const server = await startServer(context);
  // Lessons work without recordings, so the import runs while the server is already listening.
  const voiceImport = startVoiceImport(server.app, voiceSource);

  registerShutdown(async () => {
    await voiceImport.stop();
    await server.close();
  });
});
