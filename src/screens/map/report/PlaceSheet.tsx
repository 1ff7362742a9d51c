import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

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
  useLookAt(saved);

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

/** Whatever is in a saved ring while its live report is on screen stops being new. */
function useLookAt(saved: SavedPlace | undefined): void {
  const { places } = useStores();
  const everything = useSelection(LIVE, NO_FILTERS);
  const isLive = useSettings(({ viewMode }) => viewMode.mode === 'live');
  const isLooking = useIsFocused() && isLive;
  useEffect(() => {
    if (!saved || !isLooking) return;
    const seenPasses = passesIn(everything, saved, saved.seenPasses);
    if (seenPasses !== saved.seenPasses) void places.markSeen(saved.id, seenPasses);
  }, [places, saved, isLooking, everything]);
}
