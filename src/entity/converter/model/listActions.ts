import type { CurrencyCode } from '~/entity/currency';
import { placeAt, without, type Lineup } from '../lib/list';
import { commit } from './persistence';
import { STARTER_STATE, useConverter } from './useConverter';

export const isListed = ({ baseCode, list }: Lineup, code: CurrencyCode) =>
  code === baseCode || list.includes(code);

export function addCurrency(code: CurrencyCode) {
  const state = useConverter.getState();
  if (!isListed(state, code)) commit({ list: [...state.list, code], pendingScroll: 'end' });
}

export const clearPendingScroll = () => useConverter.setState({ pendingScroll: null });

export function moveCurrency(code: CurrencyCode, position: number) {
  const { list } = useConverter.getState();
  if (list.includes(code)) commit({ list: placeAt(list, code, position) });
}

export function removeCurrency(code: CurrencyCode) {
  const { list } = useConverter.getState();
  const position = list.indexOf(code);
  if (position >= 0) commit({ list: without(list, code), removal: { code, position } });
}

export const forgetRemoval = () => useConverter.setState({ removal: null });

export function undoRemoval() {
  const { baseCode, list, removal } = useConverter.getState();
  if (!removal || removal.code === baseCode) return forgetRemoval();
  commit({ list: placeAt(list, removal.code, removal.position), removal: null });
}

export const resetList = () => commit({ ...STARTER_STATE, pendingScroll: 'top' });
