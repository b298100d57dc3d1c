import { InferenceSession, Tensor } from "onnxruntime-node";
import { resolveProjectPath } from "../../paths";
import { CLASS_NAMES, type AcousticFrames, type OutputName } from "./acousticFrames";

const MODEL_PATH = resolveProjectPath("server/pronunciation/model/model.onnx");

const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  // The worker pool provides the parallelism.
  intraOpNumThreads: 1,
  // A pattern serves one input length. It doubles the working memory and saves no time.
  enableMemPattern: false,
};

let sessionPromise: Promise<InferenceSession> | undefined;

/** `samples` is mono at 16 kHz. The graph computes its own features, as it did in training. */
export async function runAcousticModel(samples: Float32Array): Promise<AcousticFrames> {
  sessionPromise ??= InferenceSession.create(MODEL_PATH, SESSION_OPTIONS);
  const session = await sessionPromise;
  const outputs = await session.run({ waveform: new Tensor(samples) });
  const pitchHz = outputs.pitchHz?.data as Float32Array;
  const readOutput = (name: OutputName): Float32Array[] => {
    const rows = outputs[name]?.data as Float32Array;
    return CLASS_NAMES[name].map((_className, column, { length }) =>
      pitchHz.map((_hertz, frame) => rows[frame * length + column] ?? -Infinity),
    );
  };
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
