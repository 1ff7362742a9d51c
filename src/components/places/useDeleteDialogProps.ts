import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import type { SavedPlace } from '@/models/places/savedPlace';

/** Returns a factory for the `Dialog` props that confirm the deletion of a place. */
export function useDeleteDialogProps() {
  const { t } = useFormat();
  const { places } = useStores();
  return (place: SavedPlace, onDeleted: () => void) => ({
    destructive: true,
    title: t('places.deleteTitle', { name: place.name }),
    message: t('places.deleteMessage'),
    confirmLabel: t('common.delete'),
    onConfirm: () => places.remove(place.id).then(onDeleted),
  });
}
