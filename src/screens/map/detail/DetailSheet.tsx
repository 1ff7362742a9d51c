import { type ReactNode, useState } from 'react';

import { SourceBadge } from '@/components/badges';
import { PlaceDialog } from '@/components/places/PlaceDialog';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { describePosition } from '@/components/wording';
import { useFormat } from '@/hooks/useFormat';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useLinks } from '@/hooks/useLinks';
import { useSavedPlaceAt } from '@/hooks/useSavedPlaces';
import { useLocate } from '@/hooks/useStores';
import { formatDecimal, formatDegreesMinutes } from '@/models/coordinates/format';
import { type Box, boxOf } from '@/models/geo/box';
import { offsetBetween } from '@/models/geo/position';
import { DEFAULT_RADIUS_KM } from '@/models/places/ring';

import { type Fact, Facts } from './Facts';
import { FixWarning } from '../report/FixWarning';
import type { Shareable } from '../share/Shareable';
import { ShareActions } from '../share/ShareActions';
import { SheetFrame } from '../sheets/SheetFrame';
import { useFraming } from '../sheets/useFraming';

interface Props {
  subject: Shareable;
  /** What the coordinates stand for. */
  positionNote: string | null;
  facts: Fact[];
  /** What must stay in view, if that is more than the position. */
  extent?: Box;
  maxZoom?: number;
  /** Read before the subject is shared. */
  caveat?: ReactNode;
  /** Ways onward, under the actions. */
  children?: ReactNode;
}

/** Detection detail, for a satellite detection, a hotspot and a perimeter alike. */
export function DetailSheet({
  subject,
  positionNote,
  facts,
  extent,
  maxZoom,
  caveat,
  children,
}: Props) {
  const format = useFormat();
  const { t } = format;
  const links = useLinks();
  const isCompact = useIsCompactLayout();
  const { position, title, source, seenAt } = subject;
  const fix = useLocate((locate) => locate.fix);
  const saved = useSavedPlaceAt(position);
  const [saving, setSaving] = useState(false);
  const label = describePosition(position, format);
  useFraming(extent ?? boxOf([position]), maxZoom);

  const offset = fix && offsetBetween(fix, position);
  const fromUser = offset && {
    label: t('detail.fromYou'),
    value: `${format.offset(offset)} (${Math.round(offset.bearingDeg) % 360}°)`,
  };

  return (
    <SheetFrame
      title={title}
      subtitle={`${label}\n${t('fire.seen', { age: format.age(seenAt) })}`}
      badge={<SourceBadge source={source} size={isCompact ? undefined : 64} />}
    >
      <Card snug>
        <Row>
          <Column grow>
            <Text variant="figure" selectable testID="coordinates">
              {formatDecimal(position)}
            </Text>
            <Text variant="caption" color="muted" selectable>
              {[formatDegreesMinutes(position), positionNote].filter(Boolean).join('\n')}
            </Text>
          </Column>
          <IconButton
            icon="content-copy"
            color="text"
            label={t('detail.copy')}
            onPress={() => links.copy(formatDecimal(position))}
          />
        </Row>
      </Card>
      <Facts facts={fromUser ? [...facts, fromUser] : facts} />
      <FixWarning />
      {caveat}
      <ShareActions subject={subject}>
        <Button
          shape="tile"
          tone="neutral"
          icon="map-marker-outline"
          label={t('detail.openInMaps')}
          onPress={() => links.openInMaps(position, title)}
        />
        <Button
          shape="tile"
          tone="neutral"
          icon={saved ? 'bookmark' : 'bookmark-outline'}
          label={t(saved ? 'places.saved' : 'places.save')}
          onPress={() => setSaving(true)}
        />
      </ShareActions>
      {children}
      {saving && (
        <PlaceDialog
          place={{ ...position, name: label, radiusKm: DEFAULT_RADIUS_KM }}
          onClose={() => setSaving(false)}
        />
      )}
    </SheetFrame>
  );
}
