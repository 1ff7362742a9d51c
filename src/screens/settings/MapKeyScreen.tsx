import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Footnote, Group, GroupRow } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { ScrollPage } from '@/components/ui/Page';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { PAGES } from '@/constants/addresses';
import { useFormat } from '@/hooks/useFormat';
import { useLinks } from '@/hooks/useLinks';
import { useSettings, useStores } from '@/hooks/useStores';
import { reasonOf } from '@/models/failure';
import { readMapKey } from '@/models/mapKey';

const MASK = '•'.repeat(12);

export function MapKeyScreen() {
  const { t } = useFormat();
  const { services } = useStores();
  const { open } = useLinks();
  const hasOwnKey = useSettings(({ ownMapKey }) => ownMapKey !== null);
  return (
    <ScrollPage title={t('mapKey.title')}>
      <Text color="muted">{t(services.builtInMapKey ? 'mapKey.whyOwn' : 'mapKey.whyNeeded')}</Text>
      {hasOwnKey ? <KeptKey /> : <KeyForm />}
      <Column gap="sm">
        <Group>
          <GroupRow
            role="link"
            label={t('mapKey.get')}
            icon="open-in-new"
            onPress={() => open(PAGES.firmsKey)}
          />
        </Group>
        <Footnote>{t('mapKey.getHelp')}</Footnote>
      </Column>
    </ScrollPage>
  );
}

function KeyForm() {
  const { t } = useFormat();
  const { settings, checkMapKey } = useStores();
  const [typed, setTyped] = useState('');
  const [state, setState] = useState<
    'editing' | 'checking' | 'malformed' | 'refused' | 'unchecked'
  >('editing');

  async function submit(): Promise<void> {
    const key = readMapKey(typed);
    if (!key) return setState('malformed');
    setState('checking');
    try {
      await checkMapKey(key);
      settings.change({ ownMapKey: key });
    } catch (error) {
      setState(reasonOf(error) === 'badKey' ? 'refused' : 'unchecked');
    }
  }

  return (
    <Column gap="md">
      <TextField
        label={t('mapKey.field')}
        value={typed}
        secureTextEntry
        autoCapitalize="none"
        enterKeyHint="done"
        onChangeText={(text) => {
          setTyped(text);
          setState('editing');
        }}
        onSubmitEditing={submit}
        error={state === 'editing' || state === 'checking' ? null : t(`mapKey.problem.${state}`)}
      />
      <Button
        label={t('mapKey.check')}
        busy={state === 'checking'}
        disabled={state === 'checking'}
        onPress={submit}
      />
    </Column>
  );
}

function KeptKey() {
  const { t } = useFormat();
  const { settings } = useStores();
  const [asking, setAsking] = useState(false);
  return (
    <Column gap="sm">
      <Group>
        <GroupRow
          leading={<Icon name="key-outline" color="accent" />}
          label={t('mapKey.accepted')}
          value={MASK}
        />
      </Group>
      <Button
        tone="dangerLink"
        icon="delete-outline"
        label={t('mapKey.remove')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          destructive
          title={t('mapKey.removeTitle')}
          message={t('mapKey.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={() => settings.change({ ownMapKey: null, provenMapKey: null })}
          onCancel={() => setAsking(false)}
        />
      )}
    </Column>
  );
}
