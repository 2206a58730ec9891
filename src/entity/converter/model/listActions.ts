import type { CurrencyCode } from '~/entity/currency';
import { placeAt, without } from '../lib/list';
import { commit } from './persistence';
import { STARTER_STATE, useConverter } from './useConverter';

// Each change resolves to whether it was made and stored, so that no success is claimed in vain.

export async function addCurrency(code: CurrencyCode) {
  const { baseCode, list, removal } = useConverter.getState();
  if (code === baseCode || list.includes(code)) return false;
  return commit({
    list: [...list, code],
    removal: removal?.code === code ? null : removal,
  });
}

export async function moveCurrency(code: CurrencyCode, position: number) {
  const { list } = useConverter.getState();
  return list.includes(code) && commit({ list: placeAt(list, code, position) });
}

export async function removeCurrency(code: CurrencyCode) {
  const { list } = useConverter.getState();
  const position = list.indexOf(code);
  const removal = { code, position, followed: list[position - 1] };
  return position >= 0 && commit({ list: without(list, code), removal });
}

export const forgetRemoval = () => useConverter.setState({ removal: null });

/** Puts the row back after the one that it followed, else at its old position. */
export async function undoRemoval() {
  const { list, removal } = useConverter.getState();
  if (!removal) return false;
  const { code, position, followed } = removal;
  const place = followed && list.includes(followed) ? list.indexOf(followed) + 1 : position;
  return commit({ list: placeAt(list, code, place), removal: null });
}

export const resetList = () => commit(STARTER_STATE);
