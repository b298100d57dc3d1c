import { constants, getPriority, setPriority } from "node:os";
import { alignRecording } from "./alignRecording";
import { measurePitch } from "./measurePitch";
import { scoreRecording } from "./scoreRecording";

// When cores are scarce, other requests run first. Only Linux has a priority for each thread.
if (process.platform === "linux") {
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
}

const TASKS = { alignRecording, measurePitch, scoreRecording };
export type Tasks = typeof TASKS;

/** `SpeechPool.runTask` has already checked the type of `input` against `name`. */
export default function dispatchTask({
  name,
  input,
}: {
  name: keyof Tasks;
  input: never;
}): unknown {
  return TASKS[name](input);
}
