import { useEffect, useReducer, useRef } from 'react';
import { Image, View } from 'react-native';

import { LegendMark } from '@/components/LegendMark';
import { Column, Row } from '@/components/ui/Stack';
import { Text, TextScaleLimit } from '@/components/ui/Text';
import { describePosition } from '@/components/wording';
import { RADIUS, SPACE, TEXT_SCALE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import { formatDecimal } from '@/models/coordinates/format';
import { formatUtc } from '@/models/days';
import type { Size } from '@/models/map/camera';
import appMark from '@assets/identity/mark.png';

import { describeSource, type Shareable } from './Shareable';

const WIDEST = 390;
const MAP_HEIGHT = 240;
const HALO = 44;
const PICTURES = 2;

interface Props {
  subject: Shareable;
  /** A snapshot of the whole canvas, and where the subject lies on it, in points. */
  map: Size & { uri: string; x: number; y: number };
  onReady(card: View): void;
  onError(): void;
}

/** The picture that is shared. On Android's share sheet it goes alone, so it holds every fact. */
export function ShareCard({ subject, map, onReady, onError }: Props) {
  const format = useFormat();
  const { t } = format;
  const styles = useStyles();
  const cardRef = useRef<View>(null);
  const [loaded, countLoaded] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (loaded >= PICTURES && cardRef.current) onReady(cardRef.current);
  }, [loaded, onReady]);

  const width = Math.min(WIDEST, map.width);
  const cropAt = (centre: number, span: number, whole: number) =>
    Math.max(0, Math.min(whole - span, centre - span / 2));
  const [left, top] = [cropAt(map.x, width, map.width), cropAt(map.y, MAP_HEIGHT, map.height)];
  const loading = { fadeDuration: 0, onLoad: countLoaded, onError };

  return (
    <View ref={cardRef} aria-hidden collapsable={false} style={[styles.card, { width }]}>
      <View style={styles.window}>
        <Image
          source={{ uri: map.uri }}
          {...loading}
          style={{ left: -left, top: -top, width: map.width, height: map.height }}
        />
        <View style={[styles.halo, { left: map.x - left - HALO / 2, top: map.y - top - HALO / 2 }]}>
          <LegendMark kind={subject.source === 'CWFIS' ? 'hotspot' : subject.source} />
        </View>
      </View>
      <TextScaleLimit value={TEXT_SCALE.none}>
        <Column gap="md" style={styles.words}>
          <Column gap="xxs">
            <Text variant="label" color="muted">
              {subject.title}
            </Text>
            <Text variant="title">{formatDecimal(subject.position)}</Text>
            <Text>{describePosition(subject.position, format)}</Text>
            <Text variant="caption" color="muted">
              {`${formatUtc(subject.seenAt)} UTC · ${describeSource(subject)}`}
            </Text>
          </Column>
          <Text variant="label" color="caution" style={styles.warning}>
            {t('share.notAnAlert')}
          </Text>
          <Row gap="sm">
            <Image source={appMark} {...loading} style={styles.mark} />
            <Text variant="heading">Emberglass</Text>
            <Column grow>
              <Text variant="tiny" color="muted" trailing>
                {t(subject.source === 'CWFIS' ? 'share.creditCwfis' : 'share.creditFirms')}
              </Text>
            </Column>
          </Row>
        </Column>
      </TextScaleLimit>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { position: 'absolute', backgroundColor: colors.background },
  window: { height: MAP_HEIGHT, overflow: 'hidden' },
  halo: {
    position: 'absolute',
    width: HALO,
    height: HALO,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: HALO / 2,
    borderColor: colors.text,
  },
  words: { padding: SPACE.lg },
  warning: { padding: 10, borderRadius: RADIUS.control, backgroundColor: colors.cautionTint },
  mark: { width: 28, height: 28 },
}));
