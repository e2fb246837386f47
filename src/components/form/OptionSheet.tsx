import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { matchesSearch } from '../../utils/search';
import { Divider, EmptyState, Icon, SearchField, Sheet, Text, Touchable } from '../ui';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue = OptionValue> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value extends OptionValue> {
  visible: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Followed by `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends OptionValue>({
  visible,
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  function renderOption(option: Option<Value>) {
    return (
      <Touchable
        haptic="selection"
        accessibilityRole="radio"
        aria-checked={option.value === value}
        onPress={() => {
          onSelect(option.value);
          onClose();
        }}
        style={styles.option}
      >
        <View style={styles.optionText}>
          <Text variant={option.value === value ? 'subheading' : 'bodyLarge'}>{option.label}</Text>
          {option.description ? (
            <Text variant="caption" color="textSecondary">
              {option.description}
            </Text>
          ) : null}
        </View>
        <Icon
          name={option.value === value ? 'checkmark-circle' : 'ellipse-outline'}
          color={option.value === value ? 'accent' : 'borderStrong'}
          size={24}
        />
      </Touchable>
    );
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} isScrollable={!isSearchable}>
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <View>
          {options.map((option) => (
            <View key={option.value}>
              <Divider />
              {renderOption(option)}
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}

interface SearchableOptionsProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => React.JSX.Element;
}

function SearchableOptions<Value extends OptionValue>({
  options,
  renderOption,
}: SearchableOptionsProps<Value>) {
  const { t } = useTranslation('ui');
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('field.search')}
        style={styles.search}
      />
      <FlatList
        data={options.filter((option) => matchesSearch(query, option.label, option.description))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState icon="search-outline" tone="neutral" title={t('field.noMatches')} />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
  option: {
    flexDirection: 'row',
    gap: spacing.md,
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  optionText: { flex: 1 },
});
