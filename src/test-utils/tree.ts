/** A node of the rendered tree and all that hold it, innermost first. */
export const pathOf = (node) => (node ? [node, ...pathOf(node.parent)] : []);

/** Only native views hear events. */
export const viewsHolding = (node) => pathOf(node).filter(({ type }) => typeof type === 'string');

/** A view that is gone hears nothing more. The renderer says so by throwing. */
export function propsOf(node) {
  try {
    return node.props;
  } catch {
    return {};
  }
}
