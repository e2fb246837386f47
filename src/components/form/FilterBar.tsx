import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { ChipRow, SearchField } from '../ui';

interface FilterBarProps {
  searchText: string;
  onSearchTextChange: (text: string) => void;
  placeholder: string;
  /** The filter chips. */
  children: ReactNode;
}

/** The search field and filter chips above a list. */
export function FilterBar({
  searchText,
  onSearchTextChange,
  placeholder,
  children,
}: FilterBarProps) {
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={onSearchTextChange}
        placeholder={placeholder}
        style={styles.search}
      />
      <ChipRow style={styles.chips}>{children}</ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  chips: { marginVertical: spacing.xs },
});
