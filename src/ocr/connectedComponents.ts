import {groupRows} from '@domain/groupRows';
/** Consecutive text pixels of one mask row. `endX` is exclusive. */
export interface Run {
  y: number;
  startX: number;
  endX: number;
}

/** A run in a union-find forest. */
interface RunNode extends Run {
  parent: RunNode | null;
}

function findRoot(node: RunNode): RunNode {
  let root = node;
  while (root.parent) {
    root.parent = root.parent.parent ?? root.parent;
    root = root.parent;
  }
  return root;
}

function mergeComponents(first: RunNode, second: RunNode): void {
  const [firstRoot, secondRoot] = [findRoot(first), findRoot(second)];
  if (firstRoot !== secondRoot) {
    secondRoot.parent = firstRoot;
  }
}

function decodeRuns(runEdges: Int32Array): RunNode[] {
  const runs: RunNode[] = [];
  for (let offset = 0; offset < runEdges.length; offset += 4) {
    const [y = 0, startX = 0, , endX = 0] = runEdges.subarray(offset, offset + 4);
    runs.push({y, startX, endX, parent: null});
  }
  return runs;
}

/** Groups the runs that touch. `runEdges` holds `y, startX, y, endX` for each run. */
export function findConnectedComponents(runEdges: Int32Array): Run[][] {
  const runs = decodeRuns(runEdges);
  const runsByRow = groupRows(runs, run => run.y);
  for (const run of runs) {
    for (const upperRun of runsByRow.get(run.y - 1) ?? []) {
      if (upperRun.startX < run.endX && run.startX < upperRun.endX) {
        mergeComponents(upperRun, run);
      }
    }
  }
  return [...groupRows(runs, findRoot).values()];
}
