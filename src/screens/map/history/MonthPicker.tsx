import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/Button';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { historyMonths, type Month } from '@/models/history/months';

export const MonthPicker = memo(function MonthPicker({ chosen }: { chosen?: Month }) {
  const format = useFormat();
  const { history } = useStores();
  const stripRef = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const months = historyMonths(format.now);

  // The chips are of much the same width, so a share of the whole finds the chosen one.
  const share = (months.indexOf(chosen ?? '') + 0.5) / months.length;
  useEffect(() => {
    stripRef.current?.scrollTo({ x: share * contentWidth - stripWidth / 2, animated: false });
  }, [share, contentWidth, stripWidth]);

  return (
    <ScrollView
      ref={stripRef}
      horizontal
      role="radiogroup"
      aria-label={format.t('history.month')}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {months.map((month) => (
        <Button
          key={month}
          role="radio"
          aria-checked={month === chosen}
          shape="pill"
          tone={month === chosen ? 'primary' : 'neutral'}
          label={format.month(month, 'short')}
          onPress={() => history.chooseMonth(month)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACE.lg },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
