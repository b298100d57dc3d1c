import type { FrameRange } from "../model/acousticFrames";
import { computeSum } from "../statistics";

/** A left-to-right HMM. */
export interface Unit {
  entryPenalty: number;
  /** For each state, the log score of each frame. */
  states: readonly Float32Array[];
  /** Added to each frame's score in every state. */
  rewards?: Float32Array;
}

/** Any number of `fillers`, in any order, and then `target`. The last slot has no target. */
export interface Slot {
  fillers: readonly Unit[];
  target?: Unit;
  /** The cost of leaving `target` out. */
  skipPenalty: number;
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
  history: History | undefined;
}

const IMPOSSIBLE_PATH: Path = { score: -Infinity, history: undefined };

function pickBetterPath(first: Path, second: Path): Path {
  return second.score > first.score ? second : first;
}

/** Holds the best path that ends in each state of a unit. */
class UnitPaths {
  private readonly paths: Path[];

  constructor(private readonly unit: Unit) {
    this.paths = unit.states.map(() => ({ score: -Infinity, history: undefined }));
  }

  getExitPath(): Path {
    const { score, history } = this.paths[this.paths.length - 1] ?? IMPOSSIBLE_PATH;
    return { score, history };
  }

  /** Updates the paths in place, because this runs for every state of every frame. */
  consumeFrame(frame: number, entry: Path): void {
    const { unit, paths } = this;
    let advancingScore = entry.score - unit.entryPenalty;
    let advancingHistory: Path["history"] = { unit, startFrame: frame, previous: entry.history };
    for (let state = 0; state < paths.length; state += 1) {
      const path = paths[state] as Path;
      const { score, history } = path;
      const frameScore = (unit.states[state]?.[frame] ?? 0) + (unit.rewards?.[frame] ?? 0);
      path.score = Math.max(score, advancingScore) + frameScore;
      if (advancingScore > score) path.history = advancingHistory;
      advancingScore = score;
      advancingHistory = history;
    }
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

export function findBestPath(
  slots: readonly Slot[],
  frameCount: number,
): { score: number; visits: Visit[] } {
  const skipPenalties = slots.map((slot) => slot.skipPenalty);
  const nodes = slots.map(({ fillers, target, skipPenalty }, index) => ({
    skipPenalty,
    entry: { score: -computeSum(skipPenalties.slice(0, index)), history: undefined } as Path,
    fillers: fillers.map((unit) => new UnitPaths(unit)),
    target: target && new UnitPaths(target),
  }));
  for (let frame = 0; frame < frameCount; frame += 1) {
    let incomingPath = IMPOSSIBLE_PATH;
    for (const node of nodes) {
      node.target?.consumeFrame(frame, node.entry);
      for (const filler of node.fillers) {
        filler.consumeFrame(frame, node.entry);
        incomingPath = pickBetterPath(incomingPath, filler.getExitPath());
      }
      node.entry = incomingPath;
      const skipPath = {
        score: incomingPath.score - node.skipPenalty,
        history: incomingPath.history,
      };
      incomingPath = pickBetterPath(skipPath, node.target?.getExitPath() ?? IMPOSSIBLE_PATH);
    }
  }
  const { score, history } = nodes.at(-1)?.entry ?? IMPOSSIBLE_PATH;
  return { score, visits: listVisits(history, frameCount) };
}
