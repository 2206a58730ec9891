import { RefreshControl, type ViewProps } from 'react-native';
import { usePalette } from '~/shared/ui';
import { pull, useIsPulling } from '../../model/pull';

/** A list's refreshControl. Android passes it the list itself, as children. */
export function PullToRefresh(props: ViewProps) {
  const palette = usePalette();
  return (
    <RefreshControl
      {...props}
      refreshing={useIsPulling()}
      onRefresh={pull}
      tintColor={palette['accent-ink']}
      colors={[palette['accent-ink']]}
      progressBackgroundColor={palette.raised}
    />
  );
}
