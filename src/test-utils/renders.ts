import { screen } from 'expo-router/testing-library';

const nameOf = ({ type }) => type.displayName ?? type.name ?? type.render?.name;

// A component that React has called has new props, or a new list of hooks.
function components() {
  const found = screen.UNSAFE_root.findAll(({ type }) => typeof type !== 'string');
  return new Map(found.map((node) => [node, [node.props, node._currentFiber().memoizedState]]));
}

/** The names of the components, the libraries' too, that render during an action. */
export async function rendersOf(action) {
  const before = components();
  await action();
  return [...components()]
    .filter(([node, marks]) => marks.some((mark, index) => mark !== before.get(node)?.[index]))
    .map(([node]) => nameOf(node));
}
