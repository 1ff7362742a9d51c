import { useState } from 'react';

import { MAX_PLACE_NAME_LENGTH, MAX_SAVED_PLACES } from '@/constants/limits';
import { useSelection } from '@/hooks/useFireData';
import { useFormat } from '@/hooks/useFormat';
import { useSavedPlaceAt } from '@/hooks/useSavedPlaces';
import { useStores } from '@/hooks/useStores';
import { NO_FILTERS } from '@/models/fires/filters';
import { LIVE } from '@/models/fires/period';
import { passesIn } from '@/models/places/passes';
import type { PlaceDraft, SaveProblem } from '@/state/places';

import { RadiusPicker } from './RadiusPicker';
import { useDeleteDialogProps } from './useDeleteDialogProps';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface Props {
  place: Omit<PlaceDraft, 'seenPasses'>;
  onClose(): void;
}

/** Saves a spot or, if it is saved already, renames, resizes or deletes it. */
export function PlaceDialog({ place, onClose }: Props) {
  const { t } = useFormat();
  const { places } = useStores();
  const getDeleteDialogProps = useDeleteDialogProps();
  const [saved] = useState(useSavedPlaceAt(place));
  const everything = useSelection(LIVE, NO_FILTERS);
  const [name, setName] = useState((saved ?? place).name);
  const [radiusKm, setRadiusKm] = useState((saved ?? place).radiusKm);
  const [problem, setProblem] = useState<SaveProblem | null>(null);
  const [deleting, setDeleting] = useState(false);

  async function save(): Promise<void> {
    const ring = { lat: place.lat, lon: place.lon, radiusKm };
    const refused = await places.save({ ...ring, name, seenPasses: passesIn(everything, ring) });
    if (refused) setProblem(refused);
    else onClose();
  }

  // Both branches return the same element type: iOS cannot present one modal while dismissing another.
  if (saved && deleting) {
    return <Dialog {...getDeleteDialogProps(saved, onClose)} onCancel={() => setDeleting(false)} />;
  }
  const limits = { letters: MAX_PLACE_NAME_LENGTH, places: MAX_SAVED_PLACES };
  return (
    <Dialog
      title={t(saved ? 'places.edit' : 'places.save')}
      confirmLabel={t('common.save')}
      onConfirm={save}
      onCancel={onClose}
    >
      <TextField
        label={t('places.name')}
        value={name}
        onChangeText={(text) => {
          setName(text);
          setProblem(null);
        }}
        onSubmitEditing={save}
        enterKeyHint="done"
        selectTextOnFocus
        error={problem && t(`places.problem.${problem}`, limits)}
      />
      <Column gap="xs">
        <Text variant="label" color="muted">
          {t('ring.radius')}
        </Text>
        <RadiusPicker chosen={radiusKm} onChoose={setRadiusKm} />
      </Column>
      {saved && (
        <Button
          tone="dangerLink"
          icon="delete-outline"
          label={t('places.deletePlace')}
          onPress={() => setDeleting(true)}
        />
      )}
    </Dialog>
  );
}
