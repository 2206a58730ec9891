import { fullIntl } from './hermes';
import { phone, ROW_HEIGHT } from './phone';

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

/** Both platforms name a locale's signs along with its tag. */
function localeOf(languageTag) {
  const isWellFormed = /^[a-z][a-z\d-]+$/i.test(languageTag);
  const parts = new fullIntl.NumberFormat(isWellFormed ? languageTag : 'en').formatToParts(12345.5);
  const sign = (wanted) => parts.find(({ type }) => type === wanted).value;
  return { languageTag, decimalSeparator: sign('decimal'), digitGroupingSeparator: sign('group') };
}

export const localization = { getLocales: () => phone.languageTag.split(',').map(localeOf) };

export const haptics = {
  AndroidHaptics: { Keyboard_Tap: 'keyboard-tap' },
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
};

export const ticks = () =>
  haptics.selectionAsync.mock.calls.length + haptics.performAndroidHapticsAsync.mock.calls.length;

/** Android's. Its library sends a style only when that changes, so the bar keeps the last. */
export const navigationBar = {
  icons: null,
  setStyle: async (style) => void (navigationBar.icons = style),
  setHidden: async () => {},
};

export const definedTasks = new Map();

export const taskManager = { defineTask: (name, task) => definedTasks.set(name, task) };

export const registerTaskAsync = jest.fn(async (name) => {
  if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
});

const box = (width, height) => () => ({ x: 0, y: 0, width, height });

export const listLayout = {
  measureParentSize: () => box(390, phone.listHeight)(),
  measureFirstChildLayout: box(390, 0),
  measureItemLayout: box(390, ROW_HEIGHT),
};

export function runBackgroundTask() {
  const taskName = 'refresh-rates';
  const executionInfo = { eventId: '1', taskName };
  return definedTasks.get(taskName)({ data: null, error: null, executionInfo });
}
