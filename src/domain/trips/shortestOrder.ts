import { type Coordinate, getDistanceM } from '@ambavi/contract';

/** Above this, an exact search takes too long on an engine without a JIT. */
const MAX_EXACT_POINT_COUNT = 9;
/** Ignoring smaller gains keeps rounding errors from undoing each other forever. */
const MIN_GAIN_M = 0.01;

interface PathNode<Point = unknown> {
  point: Point;
  index: number;
  /** To every node, by `index`. */
  distancesM: number[];
}

/** A path is open, so an edge past its end has no length. */
function getEdgeM(from: PathNode | undefined, to: PathNode | undefined): number {
  return (to && from?.distancesM[to.index]) ?? 0;
}

function getLengthM(path: PathNode[]): number {
  return path.reduce((sum, node, index) => sum + getEdgeM(node, path[index + 1]), 0);
}

/** Branch and bound over every order that keeps the first node. */
function searchExactly<Node extends PathNode>(initialPath: Node[]): Node[] {
  let best = { path: initialPath, lengthM: getLengthM(initialPath) };

  function extendPath(path: Node[], lengthM: number, remaining: Node[]): void {
    if (remaining.length === 0) best = { path, lengthM };
    for (const node of remaining) {
      const extendedLengthM = lengthM + getEdgeM(path[path.length - 1], node);
      if (extendedLengthM > best.lengthM - MIN_GAIN_M) continue;
      const otherNodes = remaining.filter((other) => other !== node);
      extendPath([...path, node], extendedLengthM, otherNodes);
    }
  }

  extendPath(initialPath.slice(0, 1), 0, initialPath.slice(1));
  return best.path;
}

function orderByNearestNeighbour<Node extends PathNode>(nodes: Node[]): Node[] {
  const path = nodes.slice(0, 1);
  const remaining = nodes.slice(1);
  while (remaining.length > 0) {
    const edgesM = remaining.map((node) => getEdgeM(path[path.length - 1], node));
    path.push(...remaining.splice(edgesM.indexOf(Math.min(...edgesM)), 1));
  }
  return path;
}

/** One 2-opt pass, in place. Returns whether it shortened `path`. */
function reverseSegments(path: PathNode[]): boolean {
  let isShortened = false;
  for (let start = 1; start < path.length; start += 1) {
    for (let end = start + 1; end < path.length; end += 1) {
      const removedM = getEdgeM(path[start - 1], path[start]) + getEdgeM(path[end], path[end + 1]);
      const addedM = getEdgeM(path[start - 1], path[end]) + getEdgeM(path[start], path[end + 1]);
      if (removedM - addedM < MIN_GAIN_M) continue;
      path.splice(start, 0, ...path.splice(start, end - start + 1).reverse());
      isShortened = true;
    }
  }
  return isShortened;
}

/** Moves each node to its cheapest index, in place. Returns whether that shortened `path`. */
function relocateNodes(path: PathNode[]): boolean {
  const initialLengthM = getLengthM(path);
  for (const node of path.slice(1)) {
    path.splice(path.indexOf(node), 1);
    const detoursM = path.map((previous, index) => {
      const next = path[index + 1];
      return getEdgeM(previous, node) + getEdgeM(node, next) - getEdgeM(previous, next);
    });
    path.splice(detoursM.indexOf(Math.min(...detoursM)) + 1, 0, node);
  }
  return initialLengthM - getLengthM(path) >= MIN_GAIN_M;
}

function searchLocally<Node extends PathNode>(initialPath: Node[]): Node[] {
  const path = [...initialPath];
  let isShortened = true;
  while (isShortened) isShortened = reverseSegments(path) || relocateNodes(path);
  return path;
}

/**
 * Returns `points` in a short straight-line order that keeps the first one: the shortest for up
 * to `MAX_EXACT_POINT_COUNT` points, and never a longer one than given.
 */
export function findShortestOrder<Point extends Coordinate>(points: Point[]): Point[] {
  const nodes = points.map((point, index) => ({
    point,
    index,
    distancesM: points.map((other) => getDistanceM(point, other)),
  }));
  const localBest = [nodes, orderByNearestNeighbour(nodes)]
    .map(searchLocally)
    .reduce(
      (best, path) => (getLengthM(path) < getLengthM(best) - MIN_GAIN_M ? path : best),
      nodes,
    );
  const path = points.length <= MAX_EXACT_POINT_COUNT ? searchExactly(localBest) : localBest;
  return path.map((node) => node.point);
}
