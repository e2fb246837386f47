import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionSheet } from '../../components/form';
import { Button, Icon, IconButton, SearchField, Text, Touchable } from '../../components/ui';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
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

export function PanelHeading<Value extends string | null>(props: PanelHeadingProps<Value>) {
  const { title, detail, views, view, filter } = props;
  const { t } = useTranslation(['results', 'ui']);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const viewLabel = views.find(({ value }) => value === view)?.label;

  if (filter.searchText !== null) {
    return (
      <View style={styles.row}>
        <SearchField
          autoFocus
          value={filter.searchText}
          onChangeText={filter.setSearchText}
          placeholder={t('search.placeholder')}
          style={styles.main}
        />
        <Button
          variant="ghost"
          size="small"
          label={t('ui:cancel')}
          accessibilityLabel={t('search.close')}
          onPress={() => filter.setSearchText(null)}
        />
      </View>
    );
  }

  const hasChoice = views.length > 1;
  const summary = (
    <>
      <Text variant="subheading" numberOfLines={1}>
        {title}
        {detail ? <Text variant="caption" color="textSecondary">{`  ${detail}`}</Text> : null}
      </Text>
      <View style={styles.status}>
        {viewLabel ? (
          <View style={styles.view}>
            <Text variant="captionStrong" color={hasChoice ? 'accent' : 'textSecondary'}>
              {viewLabel}
            </Text>
            {hasChoice && <Icon name="chevron-down" size={14} color="accent" />}
          </View>
        ) : null}
        {props.badge}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {hasChoice ? (
        <Touchable
          haptic="selection"
          accessibilityLabel={t('changeView', { title, view: viewLabel })}
          onPress={() => setIsPickerOpen(true)}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <IconButton
        icon="search-outline"
        color="textSecondary"
        label={t('search.open')}
        onPress={() => filter.setSearchText('')}
      />
      {props.action}
      <OptionSheet
        visible={isPickerOpen}
        title={joinDetails(title, detail)}
        options={views}
        value={view}
        onSelect={props.onViewChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
  },
  main: { flex: 1 },
  summary: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  view: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
