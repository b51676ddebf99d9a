/** Combines a tree from its leaves up, left to right, with no recursion however deep it is. */
export function foldTree<Node, Result>(
  root: Node,
  childrenOf: (node: Node) => readonly Node[],
  combine: (node: Node, results: Result[]) => Result,
): Result {
  const stack = [{ node: root, children: childrenOf(root), results: [] as Result[] }];
  for (;;) {
    const { node, children, results } = stack[stack.length - 1];
    if (results.length < children.length) {
      const child = children[results.length];
      stack.push({ node: child, children: childrenOf(child), results: [] });
      continue;
    }
    stack.pop();
    const result = combine(node, results);
    if (stack.length === 0) return result;
    stack[stack.length - 1].results.push(result);
  }
}
