const stores = [];

/** zustand, with every store noted so that a test can end the app's process. */
export function trackedZustand() {
  const zustand = jest.requireActual('zustand');
  const track = (make) => (initializer) => {
    const store = make(initializer);
    stores.push(store);
    return store;
  };
  return { ...zustand, create: track(zustand.create), createStore: track(zustand.createStore) };
}

export const wipeMemory = () =>
  stores.forEach((store) => store.setState(store.getInitialState(), true));
