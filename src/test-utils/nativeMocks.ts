import { listenTo, phone, setConnected } from './phone';

export const asyncStorage = {
  getItem: jest.fn(async (key) => {
    if (phone.unreadableKeys.has(key)) throw new Error('I/O error');
    return phone.disk.get(key) ?? null;
  }),
  setItem: jest.fn(async (key, value) => {
    if (phone.isDiskFull) throw new Error('Disk full');
    phone.disk.set(key, value);
  }),
};

export const netInfo = {
  settings: null,
  configure: (settings) => (netInfo.settings = settings),
  addEventListener: (listener) => listenTo(phone.listeners.connection, listener).remove,
  // Like the real one, a check is echoed to every listener.
  async refresh() {
    await Promise.resolve();
    setConnected(phone.isConnected);
    return { isConnected: phone.isConnected };
  },
};

export const localization = { getLocales: () => [{ languageTag: phone.languageTag }] };

export const definedTasks = new Map();

export const taskManager = { defineTask: (name, task) => definedTasks.set(name, task) };

const box = (width, height) => () => ({ x: 0, y: 0, width, height });

/** A list tall enough to draw the whole starter list. */
export const listLayout = {
  measureParentSize: box(390, 1000),
  measureFirstChildLayout: box(390, 0),
  measureItemLayout: box(390, 60),
};

export const runBackgroundTask = () => definedTasks.get('refresh-rates')({});
