import type { ViewProps } from 'react-native';
import { buttonProps } from '~/shared/lib/access/screenReader';
import { fingertipAt, type Spot } from '~/shared/lib/touch/finger';
import { guardArea } from '~/shared/lib/touch/strayTouch';
import { HoldArea } from '~/shared/ui';

/** A button that moves the typing to another offer, so that the keys have to wait for it. */
export function OfferButton({ onPress, children, ...props }: ViewProps & { onPress: () => void }) {
  function tap(spot: Spot) {
    guardArea(fingertipAt(spot));
    onPress();
  }
  return (
    <HoldArea onPress={tap} {...buttonProps(onPress)} {...props}>
      {() => children}
    </HoldArea>
  );
}
