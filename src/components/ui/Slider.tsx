import { useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { RADIUS, SIZE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';

import { onKey } from './onKey';

const THUMB = 24;
const STEPS_BY_ACTION: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};

/** Points that a touch must move before it counts as a drag. */
const DRAG_THRESHOLD = 4;

/** Page coordinates. */
interface DragState {
  trackX: number;
  startX: number;
  startY: number;
  isActive: boolean;
  thumb?: number;
}

interface Props<Values extends [number] | [number, number]> {
  min: number;
  max: number;
  step: number;
  values: Values;
  /** A name for each thumb, which is what the slider libraries lack. */
  labels: string[];
  onChange(values: Values): void;
}

/** One thumb, or two that bound a range. */
export function Slider<Values extends [number] | [number, number]>(props: Props<Values>) {
  const { min, max, step, values, labels, onChange } = props;
  const styles = useStyles();
  const [travel, setTravel] = useState(0);
  const dragRef = useRef<DragState>({ trackX: 0, startX: 0, startY: 0, isActive: false });
  const { t } = useFormat();
  const [low, high] = values.length === 1 ? [min, values[0]] : values;
  const offsetOf = (value: number) => ((value - min) / (max - min || 1)) * travel;

  function setThumbValue(thumb: number, requestedValue: number): void {
    const value = Math.max(
      values[thumb - 1] ?? min,
      Math.min(values[thumb + 1] ?? max, requestedValue),
    );
    if (value !== values[thumb])
      onChange(values.map((old, at) => (at === thumb ? value : old)) as Values);
  }

  function moveThumbToTouch({ nativeEvent }: GestureResponderEvent): void {
    const fraction = (nativeEvent.pageX - dragRef.current.trackX) / travel;
    const value = min + Math.round((fraction * (max - min)) / step) * step;
    // Two thumbs on one value are told apart by the direction of the drag.
    if (dragRef.current.thumb === undefined && value === low && value === high) return;
    dragRef.current.thumb ??= values.length === 2 && value > (low + high) / 2 ? 1 : 0;
    setThumbValue(dragRef.current.thumb, value);
  }

  function handleGrant({
    nativeEvent: { pageX, pageY, locationX },
  }: GestureResponderEvent): boolean {
    dragRef.current = {
      trackX: pageX - locationX + THUMB / 2,
      startX: pageX,
      startY: pageY,
      isActive: false,
    };
    // Keeps Android's scroll view from taking over the drag.
    return true;
  }

  /** A vertical drag belongs to the sheet, and changes no value. */
  function handleMove(event: GestureResponderEvent): void {
    const drag = dragRef.current;
    const distanceX = Math.abs(event.nativeEvent.pageX - drag.startX);
    const distanceY = Math.abs(event.nativeEvent.pageY - drag.startY);
    drag.isActive ||= distanceX > Math.max(DRAG_THRESHOLD, distanceY);
    if (drag.isActive) moveThumbToTouch(event);
  }

  function handleRelease(event: GestureResponderEvent): void {
    const isTap = Math.abs(event.nativeEvent.pageY - dragRef.current.startY) <= DRAG_THRESHOLD;
    if (dragRef.current.isActive || isTap) moveThumbToTouch(event);
  }

  return (
    <View
      style={styles.slider}
      onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
    >
      <View style={styles.track} />
      <View
        style={[
          styles.track,
          styles.chosen,
          { left: offsetOf(low), width: offsetOf(high) - offsetOf(low) + THUMB / 2 },
        ]}
      />
      {values.map((value, thumb) => {
        function applyAction(action: string): boolean {
          const steps = STEPS_BY_ACTION[action];
          if (steps) setThumbValue(thumb, value + steps * step);
          return !!steps;
        }
        return (
          <View
            key={thumb}
            accessible
            tabIndex={0}
            // iOS maps no trait to role="slider".
            accessibilityRole="adjustable"
            aria-label={labels[thumb]}
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={value}
            accessibilityActions={[
              { name: 'increment', label: t('common.increase') },
              { name: 'decrement', label: t('common.decrease') },
            ]}
            onAccessibilityAction={({ nativeEvent }) => applyAction(nativeEvent.actionName)}
            {...onKey(applyAction)}
            style={[styles.thumb, { left: offsetOf(value) }]}
          />
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slider: {
    height: SIZE.touch,
    justifyContent: 'center',
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  track: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  chosen: { position: 'absolute', backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
    boxShadow: `0 0 0 1px ${colors.shadow}, 0 1px 4px ${colors.shadow}`,
  },
}));
