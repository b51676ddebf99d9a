const NO_RESULTS: never[] = [];

interface Frame<Node, Result> {
  node: Node;
  children: readonly Node[];
  results: Result[];
  done: number;
  parent?: Frame<Node, Result>;
}

/** Combines a tree from its leaves up, left to right, with no recursion however deep it is. */
export function foldTree<Node, Result>(
  root: Node,
  childrenOf: (node: Node) => readonly Node[],
  combine: (node: Node, results: Result[]) => Result,
): Result {
  let frame: Frame<Node, Result> | undefined;
  for (let node = root; ; node = frame.children[frame.done]) {
    const children = childrenOf(node);
    if (children.length > 0) {
      frame = { node, children, results: new Array(children.length), done: 0, parent: frame };
      continue;
    }
    for (let result = combine(node, NO_RESULTS); ; frame = frame.parent) {
      if (!frame) return result;
      frame.results[frame.done++] = result;
      if (frame.done < frame.children.length) break;
      result = combine(frame.node, frame.results);
    }
  }
}
