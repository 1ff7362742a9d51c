import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useRefresh, useStores } from '@/hooks/useStores';
import { useColors } from '@/hooks/useTheme';

/** A list's `refreshControl`. Android passes the list itself in as props. */
export function PullToRefresh(props: Partial<RefreshControlProps>) {
  const { accent, card } = useColors();
  return (
    <RefreshControl
      {...props}
      refreshing={useRefresh((state) => state.refreshing)}
      onRefresh={useStores().refresh.refresh}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={card}
    />
  );
}
