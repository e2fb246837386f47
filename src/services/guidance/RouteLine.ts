import type { GeoPoint } from '../../utils/geo';
import {
  interpolate,
  measureChordM,
  projectOnEdge,
  toGeoPoint,
  toVector,
  type Vector,
} from './vector';

const MAX_LEAF_EDGE_COUNT = 8;
// An edge is a chord, which runs below the surface: by 0.5 m at this length.
const MAX_EDGE_LENGTH_M = 5_000;
// Between two passes of the line, 10 m of disagreement with the expected distance
// weighs as much as 1 m of offset.
const ALONG_ERROR_WEIGHT = 0.1;

export interface LinePosition {
  point: GeoPoint;
  /** Distance from the start of the route, excluding the gaps between segments. */
  alongM: number;
  /** Distance from the projected position to the line. */
  offsetM: number;
}

interface Edge {
  start: Vector;
  end: Vector;
  alongM: number;
}

/** A sphere around consecutive edges. A leaf has edges and a branch has children. */
interface TreeNode {
  center: Vector;
  radiusM: number;
  edges: Edge[];
  children: [TreeNode, TreeNode] | null;
}

function subdivide(start: Vector, end: Vector): Vector[] {
  if (measureChordM(start, end) <= MAX_EDGE_LENGTH_M) return [end];
  const middle = toVector(toGeoPoint(interpolate(start, end, 0.5)));
  return [...subdivide(start, middle), ...subdivide(middle, end)];
}

function buildEdges(segments: GeoPoint[][]): Edge[] {
  const edges: Edge[] = [];
  let alongM = 0;
  for (const segment of segments) {
    const [first, ...vertices] = segment.map(toVector);
    if (!first) continue;
    let start = first;
    for (const vertex of vertices) {
      for (const end of subdivide(start, vertex)) {
        edges.push({ start, end, alongM });
        alongM += measureChordM(start, end);
        start = end;
      }
    }
  }
  return edges;
}

function buildTree(edges: Edge[]): TreeNode {
  const middleIndex = Math.floor(edges.length / 2);
  const center = edges[middleIndex]?.start;
  if (!center) throw new Error('segments must contain at least one edge');
  if (edges.length <= MAX_LEAF_EDGE_COUNT) {
    const radiiM = edges.map(({ start, end }) =>
      Math.max(measureChordM(center, start), measureChordM(center, end)),
    );
    return { center, radiusM: Math.max(...radiiM), edges, children: null };
  }
  const first = buildTree(edges.slice(0, middleIndex));
  const second = buildTree(edges.slice(middleIndex));
  const radiiM = [first, second].map(
    (child) => measureChordM(center, child.center) + child.radiusM,
  );
  return { center, radiusM: Math.max(...radiiM), edges: [], children: [first, second] };
}

/** Visits the edges that can lie within the search radius, which `visit` may shrink. */
function searchTree(
  node: TreeNode,
  target: Vector,
  getRadiusM: () => number,
  visit: (edge: Edge) => void,
): void {
  if (measureChordM(target, node.center) - node.radiusM > getRadiusM()) return;
  node.edges.forEach(visit);
  if (!node.children) return;
  const [first, second] = node.children;
  const isFirstCloser = measureChordM(target, first.center) <= measureChordM(target, second.center);
  searchTree(isFirstCloser ? first : second, target, getRadiusM, visit);
  searchTree(isFirstCloser ? second : first, target, getRadiusM, visit);
}

/** A route's line in a bounding-sphere tree, so that a projection reads few of its edges. */
export class RouteLine {
  private readonly edges: Edge[];
  private readonly root: TreeNode;

  constructor(segments: GeoPoint[][]) {
    this.edges = buildEdges(segments);
    this.root = buildTree(this.edges);
  }

  /** Returns the point at `alongM` from the start, or the end of the line if it is shorter. */
  findPointAt(alongM: number): GeoPoint {
    let lowIndex = 0;
    let highIndex = this.edges.length - 1;
    while (lowIndex < highIndex) {
      const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
      if ((this.edges[middleIndex]?.alongM ?? Infinity) <= alongM) lowIndex = middleIndex;
      else highIndex = middleIndex - 1;
    }
    const edge = this.edges[lowIndex];
    if (!edge) throw new Error('segments must contain at least one edge');
    const lengthM = measureChordM(edge.start, edge.end);
    const fraction = lengthM > 0 ? Math.min((alongM - edge.alongM) / lengthM, 1) : 1;
    return toGeoPoint(interpolate(edge.start, edge.end, fraction));
  }

  findNearest(position: GeoPoint): LinePosition {
    const target = toVector(position);
    let nearest = { vector: target, alongM: 0, offsetM: Infinity };
    searchTree(
      this.root,
      target,
      () => nearest.offsetM,
      (edge) => {
        const vector = projectOnEdge(target, edge.start, edge.end);
        const offsetM = measureChordM(target, vector);
        if (offsetM >= nearest.offsetM) return;
        nearest = { vector, offsetM, alongM: edge.alongM + measureChordM(edge.start, vector) };
      },
    );
    return { point: toGeoPoint(nearest.vector), alongM: nearest.alongM, offsetM: nearest.offsetM };
  }

  /**
   * Returns the distance along the line, or null beyond `maxOffsetM` from it. Where the line
   * passes more than once, the pass that agrees with `expectedAlongM` wins.
   */
  findAlongM(position: GeoPoint, expectedAlongM: number, maxOffsetM: number): number | null {
    const target = toVector(position);
    let bestAlongM: number | null = null;
    let lowestCost = Infinity;
    searchTree(
      this.root,
      target,
      // The cost of an edge is never below its offset.
      () => Math.min(maxOffsetM, lowestCost),
      (edge) => {
        const vector = projectOnEdge(target, edge.start, edge.end);
        const offsetM = measureChordM(target, vector);
        const alongM = edge.alongM + measureChordM(edge.start, vector);
        const cost = offsetM + ALONG_ERROR_WEIGHT * Math.abs(alongM - expectedAlongM);
        if (offsetM > maxOffsetM || cost >= lowestCost) return;
        lowestCost = cost;
        bestAlongM = alongM;
      },
    );
    return bestAlongM;
  }
}
