const stores = [];

/** zustand, with every store noted so that a test can end the app's process. */
export function trackedZustand() {
  const zustand = jest.requireActual('zustand');
  const track = (make) => (initializer) => {
    const store = make(initializer);
    stores.push({ store, initializer });
    return store;
  };
  return { ...zustand, create: track(zustand.create), createStore: track(zustand.createStore) };
}

/** Each store starts over, and reads the phone again if it did so at first. */
export const wipeMemory = () =>
  stores.forEach(({ store, initializer }) => store.setState(initializer(), true));
