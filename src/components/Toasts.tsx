import { useEffect, useEffectEvent } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { type Format, useFormat } from '@/hooks/useFormat';
import { useNotices } from '@/hooks/useStores';
import { themedStyles } from '@/hooks/useTheme';
import type { Notice } from '@/state/notices';

import { Announced } from './ui/Announced';
import { Text } from './ui/Text';

const READING_MS_PER_LETTER = 60;
const GLANCE_MS = 1500;

function describeNotice(notice: Notice, { t, time, countdown }: Format): string {
  if (notice.kind === 'coolingDown')
    return t('notice.coolingDown', { time: countdown(notice.remaining) });
  if (notice.kind !== 'updateFailed') return t(`notice.${notice.kind}`);
  if (notice.reason === 'quota') return t('gap.quota');
  return notice.dataFrom === null
    ? t('notice.updateFailed')
    : t('notice.updateFailedSince', { time: time(notice.dataFrom) });
}

function ToastView({ message }: { message: string }) {
  return (
    <Announced role="alert" message={message} style={useStyles().toast}>
      <Text color="background" centered>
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
    Toast.show({ text1, visibilityTime: GLANCE_MS + text1.length * READING_MS_PER_LETTER });
  });
  useEffect(() => void (notice && show(notice)), [notice]);

  const topOffset = useSafeAreaInsets().top + SPACE.md;
  return (
    <ToastManager config={VIEWS} useModal={false} showProgressBar={false} topOffset={topOffset} />
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    width: '94%',
    maxWidth: SIZE.panel,
    minHeight: SIZE.row,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
