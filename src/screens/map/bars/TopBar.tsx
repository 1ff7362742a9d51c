import { StyleSheet, type ViewProps } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { SPACE } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { usePanels } from '@/hooks/useStores';
import { needsMap, topOf } from '@/models/panels';

import type { BarFrame } from '../useMapLayout';
import { BarColumn, seeThrough } from './BarColumn';
import { HistoryBanner } from './HistoryBanner';
import { MapMessages } from './MapMessages';
import { PlaceField, SearchOpener } from './SearchOpener';
import { StatusPill } from './StatusPill';

export function TopBar({ frame, onLayout }: { frame: BarFrame } & Pick<ViewProps, 'onLayout'>) {
  const { stack, listed } = usePanels((panels) => panels);
  const top = topOf(stack);
  // A sheet about one thing gets the rest of the screen to show that thing in.
  const isBrowsing = !needsMap(stack) || !frame.toolsCovered;
  const canShowSearch = !useIsCompactLayout() || !frame.toolsCovered;

  const messages = !listed && (!top || top.kind === 'history') && (
    <MapMessages isSheetOpen={top !== undefined} />
  );
  return (
    <>
      <BarColumn at={{ top: frame.top, left: frame.left, right: frame.right }}>
        <Column gap="xs" style={[styles.bar, seeThrough]} onLayout={onLayout}>
          {top?.kind === 'place' ? (
            <PlaceField panel={top} />
          ) : (
            isBrowsing && canShowSearch && <SearchOpener />
          )}
          {isBrowsing && <StatusPill />}
          <HistoryBanner />
        </Column>
        {!frame.messageSpan && messages}
      </BarColumn>
      {frame.messageSpan && (
        <BarColumn at={{ top: frame.top + SPACE.md, ...frame.messageSpan }}>{messages}</BarColumn>
      )}
    </>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: SPACE.md, paddingBottom: SPACE.xs } });
