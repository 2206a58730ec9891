import { connectionState, listenTo, phone, ROW_HEIGHT, setConnected } from './phone';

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
  // Like the real one, it tells a new listener how things stand.
  addEventListener(listener) {
    listener(connectionState());
    return listenTo(phone.listeners.connection, listener).remove;
  },
  // Like the real one, a check is echoed to every listener.
  async refresh() {
    await Promise.resolve();
    setConnected(phone.isConnected);
    return connectionState();
  },
};

export const localization = {
  getLocales: () => phone.languageTag.split(',').map((languageTag) => ({ languageTag })),
};

export const haptics = {
  AndroidHaptics: { Keyboard_Tap: 'keyboard-tap' },
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
};

export const ticks = () =>
  haptics.selectionAsync.mock.calls.length + haptics.performAndroidHapticsAsync.mock.calls.length;

export const definedTasks = new Map();

export const taskManager = { defineTask: (name, task) => definedTasks.set(name, task) };

const box = (width, height) => () => ({ x: 0, y: 0, width, height });

export const listLayout = {
  measureParentSize: () => box(390, phone.listHeight)(),
  measureFirstChildLayout: box(390, 0),
  measureItemLayout: box(390, ROW_HEIGHT),
};

export const runBackgroundTask = () => definedTasks.get('refresh-rates')({});
