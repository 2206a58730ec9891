// Jest lays nothing out, so these are the places of the views that the app measures.
import { View } from 'react-native';
import { WINDOW } from './phone';
import { pathOf } from './tree';

/** Where the views with gestures start in the window. */
export const TOPS = { rows: 150, keys: 600, grabber: 600 };

/** In an iPad's Split View, the window does not start at the screen's corner. */
export const WINDOW_CORNER = { x: 400, y: 0 };

/** How far down the window an iOS sheet starts. */
export const SHEET_TOP = 60;

const OVER_FOURTH_ROW = { x: 16, y: 338, width: 358, height: 44 };
const NOWHERE = { x: -99, y: -99, width: 0, height: 0 };

const FIXED = {
  toast: OVER_FOURTH_ROW,
  'undo-bar': OVER_FOURTH_ROW,
  keypad: { x: 0, y: TOPS.keys, width: WINDOW.width, height: WINDOW.height - TOPS.keys },
};

let touched = { views: [], box: NOWHERE };

/** A view that a test touches lies under that finger, as do those that hold it. */
export function placeUnder({ x, y }, node) {
  const views = pathOf(node).map(({ instance }) => instance);
  touched = { views, box: { x: x - 22, y: y - 22, width: 44, height: 44 } };
}

View.prototype.getBoundingClientRect = function () {
  return FIXED[this.props.testID] ?? (touched.views.includes(this) ? touched.box : NOWHERE);
};
