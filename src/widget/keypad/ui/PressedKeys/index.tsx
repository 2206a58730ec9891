import { View } from 'react-native';
import { useStore } from 'zustand';
import { frameOf, type Grid } from '../../lib/keyGrid';
import type { Fingers } from '../../model/fingers';

/** A shade over each key that is down, so a press redraws no key. */
export function PressedKeys({ fingers, grid }: { fingers: Fingers; grid: Grid }) {
  return useStore(fingers).map(({ id, key }) => (
    <View
      key={id}
      testID={`pressed-${key}`}
      pointerEvents="none"
      className="absolute rounded bg-ink opacity-10"
      style={frameOf(key, grid)}
    />
  ));
}
