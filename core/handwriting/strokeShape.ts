import type { Point } from "../contract/character";
import {
  calculateCentroid,
  measureDistance,
  measureLength,
  resamplePolyline,
  type Polyline,
} from "./polyline";

/** Enough points to keep a hook, and few enough to smooth a finger's tremor. */
const SAMPLE_COUNT = 12;
const ORIGIN: Point = [0, 0];

/** A stroke resampled by length, so that any two can be compared point by point. */
export interface StrokeShape {
  points: Polyline;
  start: Point;
  end: Point;
  centroid: Point;
  length: number;
}

function describeSamples(points: Polyline): StrokeShape {
  return {
    points,
    start: points[0] ?? ORIGIN,
    end: points[points.length - 1] ?? ORIGIN,
    centroid: calculateCentroid(points),
    length: measureLength(points),
  };
}

export function createStrokeShape(polyline: Polyline): StrokeShape {
  return describeSamples(resamplePolyline(polyline, SAMPLE_COUNT));
}

export function reverseShape({ points }: StrokeShape): StrokeShape {
  return describeSamples([...points].reverse());
}

export function takeFirstHalf({ points }: StrokeShape): StrokeShape {
  return createStrokeShape(points.slice(0, SAMPLE_COUNT / 2));
}

export function translateShape({ points }: StrokeShape, offset: Point): StrokeShape {
  return describeSamples(points.map((point) => [point[0] + offset[0], point[1] + offset[1]]));
}

export function subtractPoints(first: Point, second: Point): Point {
  return [first[0] - second[0], first[1] - second[1]];
}

/** The signed length of `vector` along `axis`; 0 when `axis` has no length. */
export function projectVector(vector: Point, axis: Point): number {
  return (vector[0] * axis[0] + vector[1] * axis[1]) / (measureDistance(axis, ORIGIN) || 1);
}

/** The mean distance between paired points. */
export function measureMeanDistance(first: StrokeShape, second: StrokeShape): number {
  const distanceSum = first.points.reduce(
    (sum, point, index) => sum + measureDistance(point, second.points[index] ?? point),
    0,
  );
  return distanceSum / SAMPLE_COUNT;
}

function getSegment({ points, end }: StrokeShape, index: number): Point {
  return subtractPoints(points[index + 1] ?? end, points[index] ?? end);
}

/** The mean cosine between paired segments: 1 for the same direction, -1 for the opposite one. */
export function measureAlignment(first: StrokeShape, second: StrokeShape): number {
  const segmentCount = SAMPLE_COUNT - 1;
  let cosineSum = 0;
  for (let index = 0; index < segmentCount; index++) {
    const segment = getSegment(first, index);
    const segmentLength = measureDistance(segment, ORIGIN) || 1;
    cosineSum += projectVector(segment, getSegment(second, index)) / segmentLength;
  }
  return cosineSum / segmentCount;
}

function measureExtent(points: Polyline, axis: 0 | 1): number {
  let min = Infinity;
  let max = -Infinity;
  for (const point of points) {
    min = Math.min(min, point[axis]);
    max = Math.max(max, point[axis]);
  }
  return max - min;
}

/** Length over the diagonal of the bounding box: 1 for a straight line, more for a winding one. */
export function measureTortuosity({ points, length }: StrokeShape): number {
  return length / measureDistance([measureExtent(points, 0), measureExtent(points, 1)], ORIGIN);
}
