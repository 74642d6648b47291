import Flatbush from 'flatbush';

import { toGridUnits } from './coordinateGrid';
import type { GridEdge } from './edgeIntersection';
import { mapEdges, type Polygon, type Ring } from './polygon';
import type { Position } from './position';

interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface PolygonEdge extends GridEdge, Box {
  start: Position;
  end: Position;
  ringIndex: number;
  edgeIndex: number;
  isClosing: boolean;
}

export interface EdgeChain extends Box {
  edges: PolygonEdge[];
}

export interface EdgeIndex {
  chains: EdgeChain[];
  tree: Flatbush;
}

/** Consecutive edges are close together, so one tree entry and one search serve several of them. */
const CHAIN_EDGE_COUNT = 8;

function listEdges(ring: Ring, ringIndex: number): PolygonEdge[] {
  const points = ring.map(position => ({
    position,
    x: toGridUnits(position[0]),
    y: toGridUnits(position[1]),
  }));
  return mapEdges(points, (start, end, edgeIndex) => ({
    start: start.position,
    end: end.position,
    startX: start.x,
    startY: start.y,
    endX: end.x,
    endY: end.y,
    minX: Math.min(start.x, end.x),
    minY: Math.min(start.y, end.y),
    maxX: Math.max(start.x, end.x),
    maxY: Math.max(start.y, end.y),
    ringIndex,
    edgeIndex,
    isClosing: edgeIndex === ring.length - 2,
  }));
}

function createChain(edges: PolygonEdge[]): EdgeChain {
  return {
    edges,
    minX: Math.min(...edges.map(edge => edge.minX)),
    minY: Math.min(...edges.map(edge => edge.minY)),
    maxX: Math.max(...edges.map(edge => edge.maxX)),
    maxY: Math.max(...edges.map(edge => edge.maxY)),
  };
}

/** Indexes the edges of `polygon`, which must have at least one and no repeated vertices. */
export function buildEdgeIndex(polygon: Polygon): EdgeIndex {
  const chains: EdgeChain[] = [];
  for (const edges of polygon.coordinates.map(listEdges)) {
    for (let start = 0; start < edges.length; start += CHAIN_EDGE_COUNT) {
      chains.push(createChain(edges.slice(start, start + CHAIN_EDGE_COUNT)));
    }
  }
  const tree = new Flatbush(chains.length);
  for (const { minX, minY, maxX, maxY } of chains) tree.add(minX, minY, maxX, maxY);
  tree.finish();
  return { chains, tree };
}

export function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    first.minX <= second.maxX &&
    second.minX <= first.maxX &&
    first.minY <= second.maxY &&
    second.minY <= first.maxY
  );
}
