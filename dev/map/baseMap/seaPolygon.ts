import type { Polygon, Position } from 'geojson';

import { getElementAt } from '@/domain/array';

/** How far the sea is continued beyond the mapped coast. */
const SEA_EXTENT_DEG = 0.5;

function isSamePosition(first: Position | undefined, second: Position | undefined): boolean {
  return String(first) === String(second);
}

export function isClosedLine(line: Position[]): boolean {
  return isSamePosition(line[0], line.at(-1));
}

/** Concatenates the ways of which one starts where another ends. */
export function joinWays(ways: Position[][]): Position[][] {
  let lines: Position[][] = [];
  for (const way of ways) {
    const previous = lines.find((line) => isSamePosition(line.at(-1), way[0]));
    const next = lines.find((line) => line !== previous && isSamePosition(line[0], way.at(-1)));
    lines = lines.filter((line) => line !== previous && line !== next);
    lines.push([...(previous?.slice(0, -1) ?? []), ...way, ...(next?.slice(1) ?? [])]);
  }
  return lines;
}

/** Closes an open coastline around the water, which OpenStreetMap puts on its right. */
export function createSeaPolygon(coastline: Position[]): Polygon {
  const [startX = 0, startY = 0] = getElementAt(coastline, 0);
  const [endX = 0, endY = 0] = getElementAt(coastline, coastline.length - 1);
  const scale = SEA_EXTENT_DEG / Math.hypot(endX - startX, endY - startY);
  const forwardX = (endX - startX) * scale;
  const forwardY = (endY - startY) * scale;
  const corners = [
    [endX + forwardX, endY + forwardY],
    [endX + forwardX + forwardY, endY + forwardY - forwardX],
    [startX - forwardX + forwardY, startY - forwardY - forwardX],
    [startX - forwardX, startY - forwardY],
  ];
  return { type: 'Polygon', coordinates: [[...coastline, ...corners, [startX, startY]]] };
}
