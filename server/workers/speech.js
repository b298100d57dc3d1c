import { register } from "tsx/esm/api";

register();
export default (await import("../pronunciation/worker.ts")).default;
