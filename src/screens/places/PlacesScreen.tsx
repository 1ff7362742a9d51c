import { useIsFocused } from '@react-navigation/native';

import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page, ScrollPage } from '@/components/ui/Page';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { usePlaces, useStores } from '@/hooks/useStores';

import { PlaceList } from './PlaceList';

export function PlacesScreen() {
  const { t } = useFormat();
  const { places } = useStores();
  const { startSearch } = useAppNavigation();
  const status = usePlaces((state) => state.status);
  const hasPlaces = usePlaces(({ saved }) => saved.length > 0);
  const isFocused = useIsFocused();
  const page = {
    root: true,
    title: t('tabs.places'),
    action: <IconButton icon="plus" color="accent" label={t('places.add')} onPress={startSearch} />,
  };

  // Out of sight the list would still recount every ring at each delivery of data.
  if (hasPlaces) return <Page {...page}>{isFocused && <PlaceList />}</Page>;
  return (
    <ScrollPage {...page}>
      {status === 'loading' ? (
        <EmptyState icon="spinner" title={t('common.loading')} />
      ) : status === 'ready' ? (
        <EmptyState
          icon="bookmark-outline"
          title={t('places.empty')}
          message={t('places.emptyHelp')}
        >
          <Button icon="magnify" label={t('places.find')} onPress={startSearch} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title={t('places.unreadable')}
          message={t(`storage.${status}`)}
        >
          <Button label={t('common.tryAgain')} onPress={places.load} />
        </EmptyState>
      )}
    </ScrollPage>
  );
}
