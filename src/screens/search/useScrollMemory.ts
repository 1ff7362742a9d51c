import { type RefObject, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import { useStores } from '@/hooks/useStores';

const SHORTEST_ROW = 60;
const ROWS_ON_SCREEN = 14;

/** List props that bring the user back to where they were when they opened a place. */
export function useScrollMemory(listRef: RefObject<FlatList | null>) {
  const { search } = useStores();
  const [offset] = useState(search.scrollOffset);
  const restoredRef = useRef(offset === 0);
  return {
    initialNumToRender: ROWS_ON_SCREEN + Math.ceil(offset / SHORTEST_ROW),
    onScroll: ({ nativeEvent }) => search.scrolled(nativeEvent.contentOffset.y),
    onContentSizeChange(_width, height) {
      if (restoredRef.current || height < offset) return;
      restoredRef.current = true;
      listRef.current?.scrollToOffset({ offset, animated: false });
    },
  } satisfies Partial<FlatListProps<unknown>>;
}
