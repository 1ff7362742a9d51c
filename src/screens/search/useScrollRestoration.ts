import { type RefObject, useEffect, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import { useStores } from '@/hooks/useStores';

const MIN_ROW_HEIGHT = 60;
const ROWS_PER_SCREEN = 14;

/** List props that save the scroll offset on unmount and restore it on the next mount. */
export function useScrollRestoration(listRef: RefObject<FlatList | null>) {
  const { search } = useStores();
  const [savedOffset] = useState(search.getScrollOffset);
  const currentOffsetRef = useRef(savedOffset);
  const isRestoredRef = useRef(savedOffset === 0);
  useEffect(() => () => search.setScrollOffset(currentOffsetRef.current), [search]);

  return {
    initialNumToRender: ROWS_PER_SCREEN + Math.ceil(savedOffset / MIN_ROW_HEIGHT),
    onScroll({ nativeEvent }) {
      currentOffsetRef.current = nativeEvent.contentOffset.y;
    },
    onContentSizeChange(_width, height) {
      if (isRestoredRef.current || height < savedOffset) return;
      isRestoredRef.current = true;
      listRef.current?.scrollToOffset({ offset: savedOffset, animated: false });
    },
  } satisfies Partial<FlatListProps<unknown>>;
}
