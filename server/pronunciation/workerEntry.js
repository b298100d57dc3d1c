import { register } from "tsx/esm/api";

// A worker thread does not inherit the TypeScript loader of the main thread.
register();
const { dispatchTask } = await import("./worker.ts");

export default dispatchTask;
