import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { numberStyleOf, type NumberStyle } from '~/entity/currency';
import { onReturn } from '~/shared/lib/lifecycle/appState';

const readNumberStyle = () => numberStyleOf(getLocales()[0]);

export const useNumberStyle = create<NumberStyle>(readNumberStyle);

/** Android keeps an app running while its user changes region in the system's settings. */
export const followNumberStyle = () =>
  onReturn(() => {
    const style = readNumberStyle();
    if (!shallow(style, useNumberStyle.getState())) useNumberStyle.setState(style);
  });
