import {calculateLevelY, type LevelAxis} from './levelAxis';

/** Two columns a point is about the pixel density of a phone. */
const COLUMNS_PER_POINT = 2;

export interface LevelPoint {
  timeMs: number;
  levelDb: number;
}

export interface LevelSeries {
  /** Oldest first. */
  points: readonly LevelPoint[];
  /** The times at the left and right edges. Points outside them are not drawn. */
  startMs: number;
  endMs: number;
  /** A longer interval between two points breaks the curve. */
  maxGapMs?: number;
}

export interface LevelPlot extends LevelAxis {
  width: number;
  height: number;
}

interface Vertex {
  x: number;
  levelDb: number;
}

/** Returns the SVG path data of the curve and of the area under it. */
export function buildLevelPaths(
  series: LevelSeries,
  plot: LevelPlot,
): {linePath: string; areaPath: string} {
  let linePath = '';
  let areaPath = '';
  for (const vertices of listSegments(series, plot.width)) {
    const coordinates = vertices.map(
      ({x, levelDb}) =>
        `${x} ${Math.round(calculateLevelY(levelDb, plot, plot.height) * 10) / 10}`,
    );
    // The line repeats the first vertex, so that a lone point is drawn as a dot.
    const curve = `M${coordinates[0]}L${coordinates.join(' ')}`;
    linePath += curve;
    areaPath += `${curve}V${plot.height}H${vertices[0]?.x}Z`;
  }
  return {linePath, areaPath};
}

/** Splits the series at its gaps, and keeps the highest level of each column. */
function listSegments(
  {points, startMs, endMs, maxGapMs = Infinity}: LevelSeries,
  width: number,
): Vertex[][] {
  const columnsPerMs =
    (width * COLUMNS_PER_POINT) / Math.max(endMs - startMs, 1);
  const segments: Vertex[][] = [];
  let vertices: Vertex[] = [];
  let lastVertex: Vertex | undefined;
  let lastTimeMs = startMs;

  for (const {timeMs, levelDb} of points) {
    if (timeMs < startMs || timeMs > endMs) {
      continue;
    }
    const x = Math.round((timeMs - startMs) * columnsPerMs) / COLUMNS_PER_POINT;
    if (lastVertex === undefined || timeMs - lastTimeMs > maxGapMs) {
      lastVertex = {x, levelDb};
      vertices = [lastVertex];
      segments.push(vertices);
    } else if (x === lastVertex.x) {
      lastVertex.levelDb = Math.max(lastVertex.levelDb, levelDb);
    } else {
      lastVertex = {x, levelDb};
      vertices.push(lastVertex);
    }
    lastTimeMs = timeMs;
  }
  return segments;
}
