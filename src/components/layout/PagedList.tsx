import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useNextPage, type PagedQuery } from '../../hooks/useNextPage';
import { spacing, useTheme } from '../../theme';

import { Button } from '../ui';
import { Refresher } from './Refresher';
import { useBottomInset } from './useBottomInset';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'ItemSeparatorComponent' | 'testID'
> {
  data: Item[];
  query: PagedQuery;
  onRefresh: () => unknown;
}

/** A virtualized list that loads the next page of `query` when its end comes near. */
export function PagedList<Item>({ query, onRefresh, ...listProps }: PagedListProps<Item>) {
  const { t } = useTranslation('content');
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const itemCount = listProps.data.length;
  const [itemCountAtEnd, setItemCountAtEnd] = useState<number | null>(null);
  useNextPage(query, itemCountAtEnd === itemCount);

  const footer = (
    <View style={styles.footer}>
      {query.isError && !query.isFetching ? (
        <Button variant="secondary" label={t('loadMore')} onPress={query.fetchNextPage} />
      ) : (
        <ActivityIndicator accessibilityLabel={t('loadingMore')} color={colors.textSecondary} />
      )}
    </View>
  );

  return (
    <FlashList
      {...listProps}
      onEndReached={() => setItemCountAtEnd(itemCount)}
      onEndReachedThreshold={1}
      // New items arrive at the top, and a reader who is there should see them.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xxxl }}
      ListFooterComponent={query.hasNextPage ? footer : null}
      refreshControl={<Refresher onRefresh={onRefresh} />}
      contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
    />
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', padding: spacing.lg } });
