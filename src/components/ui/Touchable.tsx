import { use } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { SIZE } from '@/constants/theme';
import { LastPressedContext } from '@/hooks/useFocusReturn';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

/** Anything that can be tapped: a thumb's size at least, and dimmed while pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  const lastPressedRef = use(LastPressedContext);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => {
        lastPressedRef.current = (event?.currentTarget as View | undefined) ?? null;
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
