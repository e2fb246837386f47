import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, IconButton, SearchField, Text, Touchable } from '../../components/ui';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import type { RowFilter } from './useRowFilter';

interface PanelHeadingProps<Value> {
  title: string;
  detail?: string;
  badge: ReactNode;
  views: { value: Value; label: string }[];
  view: Value;
  onViewChange: (view: Value) => void;
  filter: RowFilter;
  action: ReactNode;
}

export function PanelHeading<Value>({ filter, views, ...props }: PanelHeadingProps<Value>) {
  const { t } = useTranslation(['results', 'ui']);
  return (
    <>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="heading" accessibilityRole="header" numberOfLines={1} style={styles.title}>
            {props.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {props.detail}
          </Text>
        </View>
        {props.badge}
      </View>
      {filter.searchText === null ? (
        <View style={styles.toolbar}>
          <ScrollView horizontal showsHorizontalScrollIndicator={false} accessibilityRole="tablist">
            {views.map(({ value, label }) => (
              <Touchable
                key={label}
                haptic="selection"
                accessibilityRole="tab"
                aria-selected={value === props.view}
                onPress={() => props.onViewChange(value)}
                style={styles.view}
              >
                <Text
                  variant={value === props.view ? 'bodyBold' : 'body'}
                  color={value === props.view ? 'accent' : 'textSecondary'}
                >
                  {label}
                </Text>
              </Touchable>
            ))}
          </ScrollView>
          <IconButton
            icon="search"
            color="textSecondary"
            label={t('search.open')}
            onPress={() => filter.setSearchText('')}
          />
          {props.action}
        </View>
      ) : (
        <View style={styles.toolbar}>
          <SearchField
            autoFocus
            value={filter.searchText}
            onChangeText={filter.setSearchText}
            placeholder={t('search.placeholder')}
            style={styles.search}
          />
          <Button
            variant="ghost"
            size="small"
            label={t('ui:cancel')}
            accessibilityLabel={t('search.close')}
            onPress={() => filter.setSearchText(null)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  title: { flexShrink: 1 },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  view: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.sm },
  search: { flex: 1, marginLeft: spacing.sm, marginVertical: spacing.sm },
});
