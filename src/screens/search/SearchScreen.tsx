import { useRef, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { CAPPED, Screen, usePageScroll } from '@/components/ui/Page';
import { SearchField } from '@/components/ui/SearchField';
import { SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useSearch, useStores } from '@/hooks/useStores';

import { SearchItemRow } from './SearchItemRow';
import { SearchMessage } from './SearchMessage';
import { useScrollRestoration } from './useScrollRestoration';
import { type Choice, isChoice, useSearchItems } from './useSearchItems';

export function SearchScreen() {
  const { t } = useFormat();
  const { search, places } = useStores();
  const { showPlace, goBack } = useAppNavigation();
  const { text, status } = useSearch((state) => state);
  const items = useSearchItems();
  const choices = items.filter(isChoice);
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<FlatList>(null);
  const [highlighted, setHighlighted] = useState<string>();
  const [wantsCoordinates, setWantsCoordinates] = useState(false);

  function choose({ type, place }: Choice): void {
    Keyboard.dismiss();
    if (type !== 'saved') void places.remember(place);
    showPlace(place, 'search');
  }

  function type(typed: string): void {
    setHighlighted(undefined);
    search.type(typed);
  }

  /** A geocoder's loose match may be another place, so only a sure position opens unpicked. */
  function submit(): void {
    const { query } = search.getState();
    const isSure = query.kind === 'position' && query.readings.length === 1;
    const choice =
      choices.find(({ key }) => key === highlighted) ?? (isSure ? choices[0] : undefined);
    if (choice) return choose(choice);
    search.submit();
    setHighlighted(choices[0]?.key);
  }

  function pressKey(key: string): void {
    if (key === 'Escape') goBack();
    if (key !== 'ArrowDown' && key !== 'ArrowUp') return;
    const at = choices.findIndex((choice) => choice.key === highlighted);
    const next = choices[key === 'ArrowDown' ? Math.min(at + 1, choices.length - 1) : at - 1];
    setHighlighted(next?.key);
    if (next) listRef.current?.scrollToItem({ item: next, viewPosition: 0.5, animated: false });
  }

  function enterCoordinates(): void {
    type('');
    setWantsCoordinates(true);
    inputRef.current?.focus();
  }

  return (
    <Screen>
      <View style={[CAPPED, styles.bar]}>
        <SearchField
          ref={inputRef}
          testID="search-input"
          label={t(wantsCoordinates ? 'search.coordinatesPrompt' : 'search.prompt')}
          leading={
            <IconButton icon="arrow-left" color="text" label={t('common.back')} onPress={goBack} />
          }
          value={text}
          busy={status === 'searching'}
          autoFocus
          blurOnSubmit={false}
          onChangeText={type}
          onClear={() => {
            type('');
            inputRef.current?.focus();
          }}
          onSubmitEditing={submit}
          onKeyPress={({ nativeEvent }) => pressKey(nativeEvent.key)}
        />
      </View>
      <FlatList
        ref={listRef}
        testID="search-list"
        {...usePageScroll()}
        {...useScrollRestoration(listRef)}
        data={items}
        extraData={highlighted}
        renderItem={({ item }) => (
          <SearchItemRow item={item} highlighted={item.key === highlighted} onChoose={choose} />
        )}
        onScrollToIndexFailed={() => {}}
        ListHeaderComponent={
          <SearchMessage isListEmpty={items.length === 0} onEnterCoordinates={enterCoordinates} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { padding: SPACE.md, paddingBottom: SPACE.xs } });
