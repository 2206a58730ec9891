import { useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { usePalette } from '~/shared/ui';
import { pull, useIsPulling } from '../../model/autoRefresh';

/** A list's refreshControl. Android passes it the list itself, as children. */
export function PullToRefresh(props: ViewProps) {
  const palette = usePalette();
  // Only for its own pulls: started by code, iOS's control shifts a scrolled list.
  const [isPulled, setIsPulled] = useState(false);
  const isPulling = useIsPulling();
  if (isPulled && !isPulling) setIsPulled(false);

  function refresh() {
    pull();
    setIsPulled(true);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isPulled}
      onRefresh={refresh}
      tintColor={palette['accent-ink']}
      colors={[palette['accent-ink']]}
      progressBackgroundColor={palette.raised}
    />
  );
}
