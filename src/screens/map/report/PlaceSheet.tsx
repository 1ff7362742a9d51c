import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { PlaceDialog } from '@/components/places/PlaceDialog';
import { Button } from '@/components/ui/Button';
import { describePlace, describePosition } from '@/components/wording';
import { useSelection } from '@/hooks/useFireData';
import { useFormat } from '@/hooks/useFormat';
import { useSavedPlaceAt } from '@/hooks/useSavedPlaces';
import { useSettings, useStores } from '@/hooks/useStores';
import { formatDecimal } from '@/models/coordinates/format';
import { NO_FILTERS } from '@/models/fires/filters';
import { LIVE } from '@/models/fires/period';
import { MAX_ZOOM } from '@/models/map/camera';
import { passesIn } from '@/models/places/passes';
import { boxOfRing, type RadiusKm } from '@/models/places/ring';
import type { SavedPlace } from '@/models/places/savedPlace';
import type { Place } from '@/models/search/place';

import { RingReport } from './RingReport';
import { useFraming } from '../sheets/useFraming';

export function PlaceSheet({ place, radiusKm }: { place: Place; radiusKm: RadiusKm }) {
  const format = useFormat();
  const saved = useSavedPlaceAt(place);
  const [editing, setEditing] = useState(false);
  const ring = useMemo(() => ({ lat: place.lat, lon: place.lon, radiusKm }), [place, radiusKm]);
  useFraming(boxOfRing(ring), MAX_ZOOM);
  useMarkPassesSeen(saved);

  const subtitle =
    place.kind === 'coordinates' ? describePosition(place, format) : describePlace(place, format);
  const suggestedName = place.name === formatDecimal(place) ? subtitle : place.name;

  return (
    <RingReport
      ring={ring}
      title={saved?.name ?? place.name}
      subtitle={subtitle}
      dismissal="none"
      action={
        <Button
          tone="tinted"
          shape="pill"
          icon={saved ? 'bookmark' : 'bookmark-outline'}
          label={format.t(saved ? 'places.saved' : 'common.save')}
          onPress={() => setEditing(true)}
        />
      }
    >
      {editing && (
        <PlaceDialog place={{ ...ring, name: suggestedName }} onClose={() => setEditing(false)} />
      )}
    </RingReport>
  );
}

/** Marks a saved place's detections as seen while its live report is on the focused screen. */
function useMarkPassesSeen(savedPlace: SavedPlace | undefined): void {
  const { places } = useStores();
  const unfilteredSelection = useSelection(LIVE, NO_FILTERS);
  const isLive = useSettings(({ viewMode }) => viewMode.mode === 'live');
  useFocusEffect(
    useCallback(() => {
      if (!savedPlace || !isLive) return;
      const seenPasses = passesIn(unfilteredSelection, savedPlace, savedPlace.seenPasses);
      if (seenPasses !== savedPlace.seenPasses) void places.markSeen(savedPlace.id, seenPasses);
    }, [places, savedPlace, isLive, unfilteredSelection]),
  );
}
