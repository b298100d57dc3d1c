import type { Point } from "../contract/character";

/** The side of the square in which all stroke coordinates lie. */
export const GRID_SIZE = 1024;

export type Polyline = readonly Point[];

export function measureDistance(first: Point, second: Point): number {
  // Math.hypot is several times slower.
  return Math.sqrt((first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2);
}

export function measureLength(polyline: Polyline): number {
  let length = 0;
  let previous: Point | undefined;
  for (const point of polyline) {
    if (previous) length += measureDistance(previous, point);
    previous = point;
  }
  return length;
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Returns `pointCount` points at equal steps of length, both ends included. */
export function resamplePolyline(polyline: Polyline, pointCount: number): Point[] {
  let start = polyline[0];
  if (!start) return [];
  const stepLength = measureLength(polyline) / (pointCount - 1);
  const points = [start];
  let coveredLength = 0;
  for (const end of polyline) {
    const segmentLength = measureDistance(start, end);
    while (
      points.length < pointCount - 1 &&
      points.length * stepLength < coveredLength + segmentLength
    ) {
      const fraction = (points.length * stepLength - coveredLength) / segmentLength;
      points.push(interpolatePoint(start, end, fraction));
    }
    coveredLength += segmentLength;
    start = end;
  }
  while (points.length < pointCount) points.push(start);
  return points;
}

export function calculateCentroid(points: Polyline): Point {
  let sumX = 0;
  let sumY = 0;
  for (const point of points) {
    sumX += point[0];
    sumY += point[1];
  }
  return [sumX / points.length, sumY / points.length];
}

/** SVG path data. The first point is repeated, so that a single point draws as a dot. */
export function formatSvgPath(polyline: Polyline): string {
  return polyline.length === 0 ? "" : `M${polyline[0]}L${polyline.join(" ")}`;
}

const SLICE_POINT_COUNT = 61;

/** The leading `fraction` of the polyline's length. */
export function slicePolyline(polyline: Polyline, fraction: number): Point[] {
  const points = resamplePolyline(polyline, SLICE_POINT_COUNT);
  return points.slice(0, Math.round((SLICE_POINT_COUNT - 1) * fraction) + 1);
}
