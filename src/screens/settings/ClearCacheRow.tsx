import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Callout } from '@/components/ui/Callout';
import { Dialog } from '@/components/ui/Dialog';
import { GroupRow } from '@/components/ui/Group';
import { useFormat } from '@/hooks/useFormat';
import { useDevice, useFires, useStores } from '@/hooks/useStores';

export function ClearCacheRow() {
  const { t, size } = useFormat();
  const { cacheSize, clearCache } = useStores();
  const online = useDevice((device) => device.online);
  const heldData = useFires((fires) => fires.select);
  const isFocused = useIsFocused();
  const [bytes, setBytes] = useState<number | null>(null);
  const [asking, setAsking] = useState(false);

  useEffect(() => {
    if (isFocused) void cacheSize().then(setBytes);
  }, [cacheSize, isFocused, heldData]);

  function clear(): void {
    setAsking(false);
    void clearCache();
  }

  return (
    <>
      <GroupRow
        label={t('cache.clear')}
        value={bytes === null ? undefined : bytes > 0 ? size(bytes) : t('cache.empty')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          destructive
          title={t('cache.title')}
          message={t('cache.message')}
          confirmLabel={t('cache.confirm')}
          onConfirm={clear}
          onCancel={() => setAsking(false)}
        >
          {!online && (
            <Callout icon="cloud-off-outline" color="caution" cautions={[t('cache.offline')]} />
          )}
        </Dialog>
      )}
    </>
  );
}
