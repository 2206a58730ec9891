import { screen } from 'expo-router/testing-library';

// A component that React has called has new props, a new list of hooks, or new context reads.
function marksOf(node) {
  const { memoizedState, dependencies } = node._currentFiber();
  return [node.props, memoizedState, dependencies?.firstContext];
}

function components() {
  const found = screen.UNSAFE_root.findAll(({ type }) => typeof type !== 'string');
  return new Map(found.map((node) => [node, marksOf(node)]));
}

/** How many components, the libraries' too, render during an action. */
export async function countRenders(action) {
  const before = components();
  await action();
  return [...components()].filter(([node, marks]) =>
    marks.some((mark, index) => mark !== before.get(node)?.[index])
  ).length;
}
