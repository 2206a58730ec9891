import type { AccessibilityActionEvent } from 'react-native';
import { moveCurrency, removeCurrency, useConverter } from '~/entity/converter';
import { CURRENCIES, type CurrencyCode } from '~/entity/currency';
import { hapticTick } from '~/entity/preferences';
import { announce } from '~/shared/lib/announce';
import { clamp } from '~/shared/lib/clamp';
import { copyAmount } from './copyAmount';

export interface RowAction {
  name: string;
  label: string;
  run: (code: CurrencyCode) => unknown;
}

export function removeRow(code: CurrencyCode) {
  removeCurrency(code);
  hapticTick();
  announce(`${CURRENCIES[code].name} removed. Undo is available`);
}

function nudge(code: CurrencyCode, step: number) {
  const { list } = useConverter.getState();
  const position = clamp(list.indexOf(code) + step, 0, list.length - 1);
  moveCurrency(code, position);
  announce(`${CURRENCIES[code].name} is ${position + 1} of ${list.length}`);
}

const COPY = { name: 'copy', label: 'Copy', run: copyAmount };

/** What the gestures do, for those who cannot make them. */
export const ROW_ACTIONS: RowAction[] = [
  { name: 'remove', label: 'Remove', run: removeRow },
  { name: 'moveUp', label: 'Move up', run: (code) => nudge(code, -1) },
  { name: 'moveDown', label: 'Move down', run: (code) => nudge(code, 1) },
  COPY,
];

export const BASE_ACTIONS: RowAction[] = [COPY];

export const screenReaderActions = (actions: RowAction[], code: CurrencyCode) => ({
  accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
  onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
    actions.find(({ name }) => name === nativeEvent.actionName)?.run(code);
  },
});
