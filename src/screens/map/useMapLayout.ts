import { useLayoutEffect, useMemo, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { usePanels, useStores } from '@/hooks/useStores';
import type { Insets } from '@/models/map/camera';
import { type Panel, topOf } from '@/models/panels';

const DOCKED_SHEET_WIDTH = 400;
const TOOLBAR_MIN_WIDTH = 340;
/** Below this height, bars across the middle would leave no map between them. */
const MIN_STACKED_BARS_HEIGHT = 500;
/** Fraction of the map that stays visible in portrait, except under FULL_HEIGHT_SHEETS. */
const MAP_SHARE = 0.2;
/** A sheet that holds a list keeps one height, however long the list is. */
const LIST_SHARE = 0.58;

/** The user watches the map while these are open, so it shifts to stay centred above them. */
const RECENTRING_SHEETS = new Set<Panel['kind']>(['history', 'layers']);
const FULL_HEIGHT_SHEETS = new Set<Panel['kind']>(['filters', 'status']);

/** Where the floating bars stand. With `toolsCovered`, a sheet has taken the toolbar's place. */
export interface BarFrame extends Insets {
  toolsCovered: boolean;
  /** Set when the bars are docked, and messages go beside them. */
  messageSpan?: Pick<Insets, 'left' | 'right'>;
}

/** A view on a hidden tab measures as empty, which says nothing about its size. */
const whenShown = (keep: (layout: LayoutRectangle) => void) => (event: LayoutChangeEvent) => {
  if (event.nativeEvent.layout.width > 0) keep(event.nativeEvent.layout);
};

/** Shares the screen out among the bars and the sheet, and tells the camera what they cover. */
export function useMapLayout() {
  const { camera } = useStores();
  const safe = useScreenInsets();
  const sheetKind = usePanels(({ stack }) => topOf(stack)?.kind);
  const isRecentred = usePanels(({ stack }) =>
    stack.some(({ kind }) => RECENTRING_SHEETS.has(kind)),
  );
  const sheetOpen = sheetKind !== undefined;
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
  // In landscape the bars dock at the side too, unless a sheet is open there.
  const isLandscapePhone = docked && height < MIN_STACKED_BARS_HEIGHT;
  const areBarsDocked = isLandscapePhone && !sheetOpen;
  const dockedBarsRight = safe.left + TOOLBAR_MIN_WIDTH;
  const left = areBarsDocked
    ? dockedBarsRight
    : sheetOpen && docked
      ? sheetLeft + sheetWidth
      : safe.left;
  const { right } = safe;
  const top = safe.top + (areBarsDocked ? SPACE.sm : (topBar ?? 0));
  const floor = safe.bottom + (sheetOpen && !docked ? sheet : 0);
  const toolsCovered =
    sheetOpen && (!docked || isLandscapePhone || width - left - right < TOOLBAR_MIN_WIDTH);
  const bottom = floor + (toolsCovered || areBarsDocked ? 0 : bottomBar);
  const area = height - safe.bottom;
  const mapHeight = sheetOpen && FULL_HEIGHT_SHEETS.has(sheetKind) ? 0 : area * MAP_SHARE;
  const maxHeight = area - (docked ? safe.top + SPACE.md : top + mapHeight);
  const barSpan = areBarsDocked
    ? { left: safe.left, right: width - dockedBarsRight }
    : { left, right };

  const hiddenHeight = isRecentred && sheetWidth === width ? floor : 0;
  const isMeasured = width > 0 && topBar !== null && bottomBar > 0;
  // Must run before `setLayout`, while the camera still has the previous insets.
  useLayoutEffect(() => camera.lockVisibleCentre(), [camera, isRecentred]);
  useLayoutEffect(() => {
    if (isMeasured) camera.setLayout({ width, height }, { top, right, bottom, left }, hiddenHeight);
  }, [camera, isMeasured, width, height, top, right, bottom, left, hiddenHeight]);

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
    bars: {
      top: safe.top,
      bottom: floor,
      ...barSpan,
      toolsCovered,
      messageSpan: areBarsDocked ? { left, right } : undefined,
    } satisfies BarFrame,
    listInsets: {
      top,
      right,
      bottom: safe.bottom + (isLandscapePhone ? 0 : bottomBar + SPACE.sm),
      left,
    },
    room: {
      left: sheetLeft,
      bottom: safe.bottom,
      width: sheetWidth,
      maxHeight,
      listHeight: docked ? maxHeight : area * LIST_SHARE,
    },
  };
}
