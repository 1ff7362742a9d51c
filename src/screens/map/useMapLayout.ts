import { useLayoutEffect, useMemo, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { usePanels, useStores } from '@/hooks/useStores';
import type { Insets } from '@/models/map/camera';

const DOCKED_SHEET_WIDTH = 400;
const TOOLBAR_MIN_WIDTH = 340;
/** What a sheet always leaves of the map on an upright phone. */
const MAP_SHARE = 0.2;
/** A sheet that holds a list keeps one height, however long the list is. */
const LIST_SHARE = 0.58;

/** Where the floating bars stand. With `toolsCovered`, a sheet has taken the toolbar's place. */
export interface BarFrame extends Insets {
  toolsCovered: boolean;
}

/** A view on a hidden tab measures as empty, which says nothing about its size. */
const whenShown = (keep: (layout: LayoutRectangle) => void) => (event: LayoutChangeEvent) => {
  if (event.nativeEvent.layout.width > 0) keep(event.nativeEvent.layout);
};

/** Shares the screen out among the bars and the sheet, and tells the camera what they cover. */
export function useMapLayout() {
  const { camera } = useStores();
  const safe = useScreenInsets();
  const sheetOpen = usePanels(({ stack }) => stack.length > 0);
  const [{ width, height }, setScreen] = useState({ width: 0, height: 0 });
  const [topBar, setTopBar] = useState<number | null>(null);
  const [bottomBar, setBottomBar] = useState(0);
  const [sheet, setSheet] = useState(0);

  // On a wide screen the sheet stands at the side and leaves the rest to the map.
  const docked = width > height || width > 2 * DOCKED_SHEET_WIDTH - SPACE.xl * 2;
  const sheetWidth = docked
    ? Math.min(DOCKED_SHEET_WIDTH, width * 0.55)
    : Math.min(width, SIZE.page);
  const sheetLeft = docked ? safe.left + SPACE.md : (width - sheetWidth) / 2;
  const left = sheetOpen && docked ? sheetLeft + sheetWidth : safe.left;
  const top = safe.top + (topBar ?? 0);
  const floor = safe.bottom + (sheetOpen && !docked ? sheet : 0);
  const toolsCovered = sheetOpen && (!docked || width - left - safe.right < TOOLBAR_MIN_WIDTH);
  const bottom = floor + (toolsCovered ? 0 : bottomBar);
  const area = height - safe.bottom;
  const maxHeight = area - (docked ? safe.top + SPACE.md : top + area * MAP_SHARE);

  const isMeasured = width > 0 && topBar !== null && bottomBar > 0;
  const { right } = safe;
  useLayoutEffect(() => {
    if (isMeasured) camera.laidOut({ width, height }, { top, right, bottom, left });
  }, [camera, isMeasured, width, height, top, right, bottom, left]);

  const measure = useMemo(
    () => ({
      screen: whenShown(setScreen),
      topBar: whenShown((layout) => setTopBar(layout.height)),
      bottomBar: whenShown((layout) => setBottomBar(layout.height)),
      sheet: setSheet,
    }),
    [],
  );

  return {
    measure,
    bars: { top: safe.top, right, bottom: floor, left, toolsCovered } satisfies BarFrame,
    listInsets: { ...safe, top, bottom: safe.bottom + bottomBar },
    room: {
      left: sheetLeft,
      bottom: safe.bottom,
      width: sheetWidth,
      maxHeight,
      listHeight: docked ? maxHeight : area * LIST_SHARE,
    },
  };
}
