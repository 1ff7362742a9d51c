import { memo, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupRow } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { CAPPED, Page, usePageScroll } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useSettings, useStores } from '@/hooks/useStores';
import { themedStyles } from '@/hooks/useTheme';
import { type Country, flagOf } from '@/models/countries/countries';
import { searchCountries } from '@/models/countries/searchCountries';

export function CountryScreen() {
  const { t } = useFormat();
  const styles = useStyles();
  const { country: chosen, spokenLanguage } = useSettings((settings) => settings);
  const [text, setText] = useState('');
  const countries = useMemo(() => {
    const found = searchCountries(text, spokenLanguage);
    return text.trim() ? found : [chosen, ...found.filter((country) => country !== chosen)];
  }, [text, spokenLanguage, chosen]);

  return (
    <Page title={t('settings.country')}>
      <View style={[CAPPED, styles.bar]}>
        <SearchField
          label={t('settings.searchCountries')}
          leading={
            <View style={styles.glass}>
              <Icon name="magnify" color="muted" />
            </View>
          }
          value={text}
          onChangeText={setText}
          onClear={() => setText('')}
        />
      </View>
      <FlatList
        {...usePageScroll()}
        data={countries}
        keyExtractor={({ code }) => code}
        initialNumToRender={14}
        windowSize={7}
        ListEmptyComponent={
          <EmptyState
            icon="earth"
            title={t('settings.noCountry')}
            message={t('settings.noCountryHelp')}
          />
        }
        renderItem={({ item }) => <CountryRow country={item} />}
      />
    </Page>
  );
}

const CountryRow = memo(function CountryRow({ country }: { country: Country }) {
  const styles = useStyles();
  const { chooseCountry } = useStores();
  const { goBack, showMap } = useAppNavigation();
  const { country: selectedCountry, spokenLanguage } = useSettings((settings) => settings);
  const isSelected = country === selectedCountry;

  function selectCountry(): void {
    chooseCountry(country);
    goBack();
    showMap();
  }

  return (
    <View style={styles.row}>
      <GroupRow
        role="radio"
        aria-checked={isSelected}
        aria-label={country.names[spokenLanguage]}
        leading={<Text variant="title">{flagOf(country)}</Text>}
        label={country.names[spokenLanguage]}
        icon={isSelected ? 'check' : undefined}
        onPress={selectCountry}
      />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  glass: { paddingHorizontal: 10 },
  row: { marginHorizontal: SPACE.lg, borderBottomWidth: 1, borderColor: colors.hairline },
}));
