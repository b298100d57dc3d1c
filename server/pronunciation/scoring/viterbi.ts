import type { FrameRange } from "../model/acousticFrames";

/** A left-to-right HMM. Each state maps a frame index to its log score. */
export interface Unit {
  entryPenalty: number;
  states: readonly ((frame: number) => number)[];
}

/** Any number of `fillers`, in any order, and then `target`. The last slot has no target. */
export interface Slot {
  fillers: readonly Unit[];
  target?: Unit;
}

export interface Visit extends FrameRange {
  unit: Unit;
}

interface History {
  unit: Unit;
  startFrame: number;
  previous?: History;
}

interface Path {
  score: number;
  history?: History;
}

const IMPOSSIBLE_PATH: Path = { score: -Infinity };

function pickBetterPath(first: Path, second: Path): Path {
  return second.score > first.score ? second : first;
}

/** Holds the best path that ends in each state of a unit. */
class UnitPaths {
  private paths: Path[] = [];

  constructor(private readonly unit: Unit) {}

  getExitPath(): Path {
    return this.paths.at(-1) ?? IMPOSSIBLE_PATH;
  }

  consumeFrame(frame: number, entry: Path): void {
    const { unit, paths } = this;
    let advancing: Path = {
      score: entry.score - unit.entryPenalty,
      history: { unit, startFrame: frame, previous: entry.history },
    };
    unit.states.forEach((getScore, index) => {
      const staying = paths[index] ?? IMPOSSIBLE_PATH;
      const { score, history } = pickBetterPath(staying, advancing);
      paths[index] = { score: score + getScore(frame), history };
      advancing = staying;
    });
  }
}

function listVisits(lastHistory: History | undefined, frameCount: number): Visit[] {
  const visits: Visit[] = [];
  for (let history = lastHistory; history; history = history.previous) {
    const endFrame = visits[0]?.startFrame ?? frameCount;
    visits.unshift({ unit: history.unit, startFrame: history.startFrame, endFrame });
  }
  return visits;
}

/** Finds the best path through `slots`. A target can be left out at the cost of `skipPenalty`. */
export function findBestPath(
  slots: readonly Slot[],
  frameCount: number,
  skipPenalty: number,
): { score: number; visits: Visit[] } {
  const nodes = slots.map(({ fillers, target }, index) => ({
    entry: { score: -index * skipPenalty } as Path,
    fillers: fillers.map((unit) => new UnitPaths(unit)),
    target: target && new UnitPaths(target),
  }));
  for (let frame = 0; frame < frameCount; frame += 1) {
    let arriving = IMPOSSIBLE_PATH;
    for (const node of nodes) {
      node.target?.consumeFrame(frame, node.entry);
      for (const filler of node.fillers) {
        filler.consumeFrame(frame, node.entry);
        arriving = pickBetterPath(arriving, filler.getExitPath());
      }
      node.entry = arriving;
      const skipping = { score: arriving.score - skipPenalty, history: arriving.history };
      arriving = pickBetterPath(skipping, node.target?.getExitPath() ?? IMPOSSIBLE_PATH);
    }
  }
  const { score, history } = nodes.at(-1)?.entry ?? IMPOSSIBLE_PATH;
  return { score, visits: listVisits(history, frameCount) };
}
