import { launch, type } from '~/test-utils/app';

const mockRedrawn = new Set();

// Notes each function component as React calls it.
jest.mock('react/jsx-runtime', () => mockWatch(jest.requireActual('react/jsx-runtime')));
jest.mock('react/jsx-dev-runtime', () => mockWatch(jest.requireActual('react/jsx-dev-runtime')));

function mockWatch(runtime) {
  const watched = new WeakMap();
  const watch = (component) => {
    const isPlain = typeof component === 'function' && !component.prototype?.isReactComponent;
    // The router knows its screens by identity.
    if (!isPlain || /Screen$/.test(component.name)) return component;
    const apply = (target, self, props) => {
      mockRedrawn.add(target.name);
      return target(...props);
    };
    if (!watched.has(component)) watched.set(component, new Proxy(component, { apply }));
    return watched.get(component);
  };
  const wrap =
    (name) =>
    (component, ...rest) =>
      runtime[name](watch(component), ...rest);
  return { ...runtime, jsx: wrap('jsx'), jsxs: wrap('jsxs'), jsxDEV: wrap('jsxDEV') };
}

test('a key redraws only the amounts and the spoken labels that hold them', async () => {
  await launch();
  await type('1');
  mockRedrawn.clear();
  await type('2');
  // The key shows that it is pressed, and every Pressable has a debug view outside a release.
  const expected = ['Digits', 'KeySurface', 'PressabilityDebugView', 'SpokenRow'];
  expect([...mockRedrawn].sort()).toEqual(expected);
});
