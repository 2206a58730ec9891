import type { WindowLayout } from '~/shared/lib/layout/windowLayout';

/** In a window lower than this, the list has no room to give to a sum. */
const LEAST_HEIGHT_FOR_STRIP = 350;

export const stripPlace = ({ density, height }: WindowLayout) =>
  density === 'tight' && height < LEAST_HEIGHT_FOR_STRIP ? 'header' : 'keypad';
