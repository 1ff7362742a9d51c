import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import type { SavedPlace } from '@/models/places/savedPlace';

import { Dialog } from '../ui/Dialog';

interface Props {
  place: SavedPlace;
  onCancel(): void;
  onDeleted(): void;
}

export function DeletePlaceDialog({ place, onCancel, onDeleted }: Props) {
  const { t } = useFormat();
  const { places } = useStores();
  return (
    <Dialog
      destructive
      title={t('places.deleteTitle', { name: place.name })}
      message={t('places.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => places.remove(place.id).then(onDeleted)}
      onCancel={onCancel}
    />
  );
}
