import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/hooks/useTheme';

export function Spinner({ color = 'accent' }: { color?: ColorName }) {
  const { t } = useFormat();
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors()[color]} />;
}
