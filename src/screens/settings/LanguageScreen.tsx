import { Group, GroupRow } from '@/components/ui/Group';
import { ScrollPage } from '@/components/ui/Page';
import { useFormat } from '@/hooks/useFormat';
import { useSettings, useStores } from '@/hooks/useStores';
import { LANGUAGE_CHOICES } from '@/models/settings';

export function LanguageScreen() {
  const { t } = useFormat();
  const { settings } = useStores();
  const chosen = useSettings((state) => state.language);
  return (
    <ScrollPage title={t('settings.language')}>
      <Group>
        {LANGUAGE_CHOICES.map((language) => (
          <GroupRow
            key={language}
            role="radio"
            aria-checked={language === chosen}
            label={t(`languages.${language}`)}
            icon={language === chosen ? 'check' : undefined}
            onPress={() => settings.change({ language })}
          />
        ))}
      </Group>
    </ScrollPage>
  );
}
