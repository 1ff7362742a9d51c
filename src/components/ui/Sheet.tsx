import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import Animated, { FadeOutDown, useReducedMotion } from 'react-native-reanimated';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

export const SHEET_OPENING_MS = 350;
const SPRING = { stiffness: 700, damping: 50, mass: 1, overshootClamping: true };
/** The library's `CloseRequestType.SWIPE`, which it does not export. */
const SWIPE = 0;
const LEAVING = FadeOutDown.duration(140);

/** Where a sheet may stand, in points. */
export interface SheetRoom {
  left: number;
  bottom: number;
  width: number;
  maxHeight: number;
}

interface Props {
  room: SheetRoom;
  onSwipeDown(): void;
  onHeight(height: number): void;
  children: ReactNode;
}

/** A bottom sheet that shows while it is mounted, and leaves what lies behind it usable. */
export function Sheet({ room: { maxHeight, ...frame }, onSwipeDown, onHeight, children }: Props) {
  const styles = useStyles();
  const sheetRef = useRef<ActionSheetRef>(null);
  const animated = !useReducedMotion();
  useEffect(() => sheetRef.current?.show(), []);

  return (
    <>
      <View
        style={[
          styles.tabBarBackdrop,
          { left: frame.left, width: frame.width, height: frame.bottom },
        ]}
      />
      <Animated.View
        testID="sheet-frame"
        pointerEvents="box-none"
        exiting={animated ? LEAVING : undefined}
        style={[styles.frame, frame]}
      >
        <ActionSheet
          ref={sheetRef}
          isModal={false}
          backgroundInteractionEnabled
          gestureEnabled
          disableElevation
          drawUnderStatusBar={false}
          useBottomSafeAreaPadding={false}
          keyboardHandlerEnabled={false}
          animated={animated}
          openAnimationConfig={SPRING}
          containerStyle={styles.sheet}
          CustomHeaderComponent={<View style={styles.grip} />}
          // The owner closes the sheet by unmounting it, and handles the back button itself.
          onRequestClose={(cause) => {
            if (cause === SWIPE) onSwipeDown();
            return false;
          }}
        >
          <View
            style={[styles.content, { maxHeight }]}
            onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
          >
            {children}
          </View>
        </ActionSheet>
      </Animated.View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { position: 'absolute', top: 0, overflow: 'hidden' },
  // Extends the sheet background under the translucent tab bar, so markers do not show through.
  tabBarBackdrop: { position: 'absolute', bottom: 0, backgroundColor: colors.background },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -6px 12px -4px ${colors.shadow}`,
  },
  grip: {
    position: 'absolute',
    top: SPACE.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  content: { paddingTop: SPACE.lg },
}));
