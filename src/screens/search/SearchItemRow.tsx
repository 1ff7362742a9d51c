import { StyleSheet } from 'react-native';

import { SavedPlaceRow } from '@/components/places/SavedPlaceRow';
import { Badge } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeLandmark, describePlace } from '@/components/wording';
import { PAGES } from '@/constants/addresses';
import { SPACE } from '@/constants/theme';
import { dotted, useFormat } from '@/hooks/useFormat';
import { useLinks } from '@/hooks/useLinks';
import { useSearch, useStores } from '@/hooks/useStores';
import { formatDecimal } from '@/models/coordinates/format';
import { markMatches } from '@/models/search/match';

import { KIND_ICONS } from './kindIcons';
import type { Choice, SearchItem } from './useSearchItems';

interface Props {
  item: SearchItem;
  highlighted: boolean;
  onChoose(choice: Choice): void;
}

const tile = (icon: IconName) => (
  <Badge size={40}>
    <Icon name={icon} />
  </Badge>
);

export function SearchItemRow({ item, highlighted, onChoose }: Props) {
  const format = useFormat();
  const { t } = format;
  const { places } = useStores();
  if (item.type === 'heading') return <Heading of={item.of} />;
  if (item.type === 'credit') return <Credit />;

  const { place } = item;
  const row = {
    title: <MarkedName name={place.name} />,
    highlighted,
    onPress: () => onChoose(item),
  };
  switch (item.type) {
    case 'result':
      return (
        <ListRow
          {...row}
          testID="search-result"
          leading={tile(KIND_ICONS[place.kind])}
          detail={describePlace(place, format)}
        />
      );
    case 'reading': {
      const { variant, label } = item.reading;
      const reading = variant
        ? t(`search.variant.${variant}`)
        : (label ?? t(`search.format.${item.reading.format}`));
      const detail = dotted(reading, describeLandmark(place, format));
      return (
        <ListRow
          {...row}
          testID="search-result"
          leading={tile('crosshairs')}
          title={formatDecimal(place)}
          detail={detail}
        />
      );
    }
    case 'saved':
      return <SavedPlaceRow {...row} leading={tile('bookmark-outline')} status={item.status} />;
    case 'recent': {
      const forget = (
        <IconButton
          icon="close"
          label={t('search.forget', { name: place.name })}
          onPress={() => places.forget(place)}
        />
      );
      return (
        <ListRow
          {...row}
          testID="recent-place"
          leading={tile('history')}
          detail={describePlace(place, format)}
          accessory={forget}
        />
      );
    }
  }
}

function MarkedName({ name }: { name: string }) {
  const typed = useSearch(({ query }) => (query.kind === 'name' ? query.text : ''));
  return markMatches(name, typed).map(({ text, matched }, index) =>
    matched ? (
      <Text key={index} variant="heading" color="accent">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

function Heading({ of }: { of: Choice['type'] }) {
  const { t } = useFormat();
  const { places } = useStores();
  return (
    <Row style={styles.heading}>
      <Text role="heading" variant="label" color="muted">
        {t(`search.section.${of}`)}
      </Text>
      {of === 'recent' && (
        <Button
          tone="link"
          label={t('search.forgetAll')}
          onPress={places.forgetAll}
          style={styles.clear}
        />
      )}
    </Row>
  );
}

function Credit() {
  const { t } = useFormat();
  const { open } = useLinks();
  return (
    <Touchable role="link" onPress={() => open(PAGES.openStreetMap)} style={styles.credit}>
      <Text variant="caption" color="muted">
        {t('search.credit')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    height: 44,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  clear: { marginTop: -SPACE.md, paddingTop: SPACE.md },
  credit: { alignSelf: 'flex-start', marginHorizontal: SPACE.lg },
});
