import { alignRecording } from "./alignRecording";
import { measurePitch } from "./measurePitch";
import { scoreRecording } from "./scoreRecording";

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
