import { register } from "tsx/esm/api";

register();
export default (await import("../course/loader/worker.ts")).default;
