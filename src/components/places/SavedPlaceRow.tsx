import { dotted, type Format, useFormat } from '@/hooks/useFormat';
import { offsetBetween } from '@/models/geo/position';
import type { PlaceStatus } from '@/models/places/placeStatus';

import { VerdictBadge } from '../badges';
import { Captions } from '../ui/Callout';
import { Chip } from '../ui/Chip';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Row } from '../ui/Stack';
import { describeDoubt, describePerimeter } from '../wording';

function describeStatus({ place, verdict, summary, beyond }: PlaceStatus, format: Format): string {
  const { t, offset, age, distance } = format;
  if (summary.nearest) {
    const { sighting } = summary.nearest;
    return t('places.nearest', {
      offset: offset(offsetBetween(place, sighting)),
      age: age(sighting.seenAt),
    });
  }
  return dotted(
    describeDoubt(verdict, format) ?? t('places.noneWithin', { radius: distance(place.radiusKm) }),
    beyond && t('places.beyond', { offset: offset(offsetBetween(place, beyond.sighting)) }),
  );
}

type Props = Partial<ListRowProps> & Pick<ListRowProps, 'onPress'> & { status: PlaceStatus };

export function SavedPlaceRow({ status, ...row }: Props) {
  const format = useFormat();
  const { t } = format;
  const { place, verdict, coverage, summary, hidden, earlier, perimeter } = status;
  const cautions = [
    summary.count > 0 && verdict.kind === 'partial' && describeDoubt(verdict, format),
    summary.count > 0 &&
      coverage.stale &&
      t('places.asOf', { time: format.atTime(coverage.checkedAt!) }),
    perimeter && describePerimeter(perimeter, format),
    earlier > 0 && t('ring.earlier', { count: earlier }),
    summary.count === 0 && hidden > 0 && t('ring.hidden', { count: hidden }),
  ];
  const footnote = dotted(
    coverage.checkedAt !== null &&
      !coverage.stale &&
      t('ring.checkedAt', { time: format.atTime(coverage.checkedAt) }),
    summary.count > 0 && hidden > 0 && t('places.filteredOut', { count: hidden }),
  );

  return (
    <ListRow
      testID="saved-place"
      title={place.name}
      detail={describeStatus(status, format)}
      trailing={<VerdictBadge verdict={verdict} />}
      {...row}
    >
      <Captions lines={[footnote]} color="muted" />
      <Captions lines={cautions} color="caution" />
      {summary.marked > 0 && (
        <Row>
          <Chip label={t('places.new', { count: summary.marked })} fill="dangerTint" ink="danger" />
        </Row>
      )}
    </ListRow>
  );
}
