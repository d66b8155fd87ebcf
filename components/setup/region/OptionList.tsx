import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';

import { TextField } from '~/components/forms';
import { EmptyState, Icon, RadioButton, Text } from '~/components/ui';
import { GUTTER } from '~/constants/theme';
import { type SearchOption, searchOptions } from '~/domain/profile/searchOptions';
import { t } from '~/locales';

/** Shorter lists are shown whole, without a search field. */
const MIN_SEARCHABLE_COUNT = 10;

/** A fixed share of the window, so that the sheet does not resize while the user types. */
const SEARCHABLE_HEIGHT_RATIO = 0.75;

export interface OptionListProps<Value> {
  label: string;
  searchPlaceholder: string;
  noMatchMessage: string;
  options: readonly SearchOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** The searchable, virtualised content of a picker sheet. */
export function OptionList<Value>({
  label,
  searchPlaceholder,
  noMatchMessage,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactElement {
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_COUNT;
  const [orderedOptions] = useState(() =>
    isSearchable ? moveSelectionFirst(options, value) : options
  );

  function renderOption({ item }: { item: SearchOption<Value> }): ReactElement {
    const isSelected = item.value === value;
    return (
      <RadioButton
        isSelected={isSelected}
        onSelect={() => onChange(item.value)}
        className="min-h-[52px] flex-row items-center gap-3 py-2.5">
        <View className="flex-1">
          <Text variant="row" color={isSelected ? 'accent' : 'text'}>
            {item.label}
          </Text>
          {!!item.caption && (
            <Text variant="caption" color="muted">
              {item.caption}
            </Text>
          )}
        </View>
        {isSelected && <Icon name="check" color="accent" />}
      </RadioButton>
    );
  }

  return (
    <View
      className="shrink"
      style={isSearchable ? { height: height * SEARCHABLE_HEIGHT_RATIO } : undefined}>
      {isSearchable && (
        <View className="px-6 pb-2">
          <TextField
            label={t('common.search')}
            icon="magnify"
            placeholder={searchPlaceholder}
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="search"
            value={query}
            onChange={setQuery}
          />
        </View>
      )}
      <FlatList
        role="radiogroup"
        aria-label={label}
        data={searchOptions(orderedOptions, query)}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        ItemSeparatorComponent={Divider}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
        ListEmptyComponent={
          <EmptyState
            icon="map-search-outline"
            title={t('setup.region.noMatchTitle')}
            message={noMatchMessage}
          />
        }
      />
    </View>
  );
}

function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

function moveSelectionFirst<Value>(
  options: readonly SearchOption<Value>[],
  value: Value
): SearchOption<Value>[] {
  return [
    ...options.filter((option) => option.value === value),
    ...options.filter((option) => option.value !== value),
  ];
}
