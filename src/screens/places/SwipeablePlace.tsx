import { memo, useCallback, useRef } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SavedPlaceRow } from '@/components/places/SavedPlaceRow';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { PlaceStatus } from '@/models/places/placeStatus';
import type { SavedPlace } from '@/models/places/savedPlace';
import { placeAt } from '@/models/search/placeAt';

interface Props {
  status: PlaceStatus;
  onEdit(place: SavedPlace): void;
  onDelete(place: SavedPlace): void;
}

export const SwipeablePlace = memo(function SwipeablePlace({ status, onEdit, onDelete }: Props) {
  const { t } = useFormat();
  const { showPlace } = useAppNavigation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The row travels with the pointer, so the end of a swipe can also arrive as a press.
  const swipingRef = useRef(false);
  const { place } = status;

  const renderBin = useCallback(
    () => (
      <Column style={styles.bin}>
        <Icon name="delete-outline" color="onDanger" size={26} />
      </Column>
    ),
    [styles],
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderBin}
      onSwipeableOpenStartDrag={() => (swipingRef.current = true)}
      onSwipeableClose={() => (swipingRef.current = false)}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onDelete(place);
      }}
    >
      <SavedPlaceRow
        status={status}
        onPress={() => swipingRef.current || showPlace(placeAt(place, place.name), 'places')}
        accessory={
          <IconButton
            icon="dots-vertical"
            label={t('places.editNamed', { name: place.name })}
            onPress={() => swipingRef.current || onEdit(place)}
          />
        }
      />
    </Swipeable>
  );
});

const useStyles = themedStyles((colors) => ({
  bin: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
