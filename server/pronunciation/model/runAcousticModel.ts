import { InferenceSession, Tensor } from "onnxruntime-node";
import { resolveProjectPath } from "../../paths";
import type { AcousticFrames } from "./acousticFrames";

const MODEL_PATH = resolveProjectPath("server/pronunciation/model/model.onnx");

let sessionPromise: Promise<InferenceSession> | undefined;

/** `samples` is mono at 16 kHz. The graph computes its own features, as it did in training. */
export async function runAcousticModel(samples: Float32Array): Promise<AcousticFrames> {
  // The worker pool provides the parallelism, so each session uses one thread.
  sessionPromise ??= InferenceSession.create(MODEL_PATH, { intraOpNumThreads: 1 });
  const session = await sessionPromise;
  const outputs = await session.run({ waveform: new Tensor(samples) });
  const readOutput = (name: string): Float32Array => outputs[name]?.data as Float32Array;
  const pitchHz = readOutput("pitchHz");
  return {
    frameCount: pitchHz.length,
    logProbabilities: {
      state: readOutput("state"),
      initial: readOutput("initial"),
      final: readOutput("final"),
      tone: readOutput("tone"),
    },
    pitchHz,
  };
}
