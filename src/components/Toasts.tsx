import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ToastManager, { Toast } from 'toastify-react-native';

import { RADIUS, SIZE, SPACE, TEXT_SCALE } from '@/constants/theme';
import { type Format, useFormat } from '@/hooks/useFormat';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { useNotices } from '@/hooks/useStores';
import { themedStyles } from '@/hooks/useTheme';
import type { Notice } from '@/state/notices';

import { Announced } from './ui/Announced';
import { Text } from './ui/Text';

const READING_MS_PER_LETTER = 60;
const GLANCE_MS = 1500;
/** Points above the tab bar, which clear the map's toolbar and count. */
const BOTTOM_OFFSET = 132;

function describeNotice(notice: Notice, { t, atTime, countdown }: Format): string {
  if (notice.kind === 'coolingDown')
    return t('notice.coolingDown', { time: countdown(notice.remaining) });
  if (notice.kind !== 'updateFailed') return t(`notice.${notice.kind}`);
  if (notice.reason === 'quota') return t('gap.quota');
  return notice.dataFrom === null
    ? t('notice.updateFailed', { reason: t(`gap.${notice.reason}`) })
    : t('notice.updateFailedSince', { time: atTime(notice.dataFrom) });
}

function ToastView({ message }: { message: string }) {
  return (
    <Announced role="alert" message={message} style={useStyles().toast}>
      <Text color="background" centered maxFontSizeMultiplier={TEXT_SCALE.pinned}>
        {message}
      </Text>
    </Announced>
  );
}

const VIEWS = { default: ({ text1 = '' }: { text1?: string }) => <ToastView message={text1} /> };

export function Toasts() {
  const format = useFormat();
  const notice = useNotices((notices) => notices.latest);
  const show = useEffectEvent((told: Notice) => {
    const text1 = describeNotice(told, format);
    Toast.show({
      text1,
      position: 'bottom',
      visibilityTime: GLANCE_MS + text1.length * READING_MS_PER_LETTER,
    });
  });
  useEffect(() => void (notice && show(notice)), [notice]);

  const { width, height } = useWindowDimensions();
  // In landscape, BOTTOM_OFFSET would cover the map's messages.
  const bottomOffset = useScreenInsets().bottom + (width > height ? SPACE.md : BOTTOM_OFFSET);
  return (
    <View style={useStyles().layer}>
      <ToastManager
        config={VIEWS}
        useModal={false}
        showProgressBar={false}
        bottomOffset={bottomOffset}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // A toast covers controls for some seconds, so it lets taps through to them.
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    marginHorizontal: SPACE.md,
    maxWidth: SIZE.panel,
    minHeight: SIZE.row,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
