import { selectionAsync } from 'expo-haptics';

const TICK_MS = 10;

// Where a browser can run the motor, selectionAsync buzzes for 50 ms. Safari cannot, and there it
// gives a switch's tick.
export async function keyTick() {
  if ('vibrate' in navigator) navigator.vibrate(TICK_MS);
  else await selectionAsync();
}
