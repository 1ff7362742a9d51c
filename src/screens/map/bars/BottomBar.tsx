import { StyleSheet, type ViewProps } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { SPACE } from '@/constants/theme';

import type { BarFrame } from '../useMapLayout';
import { BarColumn, seeThrough } from './BarColumn';
import { CountPill } from './CountPill';
import { Toolbar } from './Toolbar';
import { ViewSwitch } from './ViewSwitch';

export function BottomBar({ frame, onLayout }: { frame: BarFrame } & Pick<ViewProps, 'onLayout'>) {
  const { bottom, left, right, toolsCovered } = frame;
  return (
    // Hidden rather than unmounted, so that focus can return to the tool that opened a sheet.
    <BarColumn at={{ bottom, left, right, display: toolsCovered ? 'none' : 'flex' }}>
      <Column gap="sm" style={[styles.bar, seeThrough]} onLayout={onLayout}>
        <Row gap="sm" style={[styles.spread, seeThrough]}>
          {!toolsCovered && <CountPill />}
          <ViewSwitch />
        </Row>
        <Toolbar />
      </Column>
    </BarColumn>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: SPACE.md },
  spread: { justifyContent: 'space-between' },
});
