import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QueryState } from '../../../api/combineQueries';
import { Header, QueryScreen } from '../../../components/layout';
import { Skeleton } from '../../../components/ui';
import { CONTROL_HEIGHT, radius, spacing } from '../../../theme';

const SKELETON_LABEL_WIDTHS = [96, 72, 120, 88];

interface EditorLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `children`, which is a whole screen, once `query` has data. */
export function EditorLoader<Data>({ title, query, children }: EditorLoaderProps<Data>) {
  const skeleton = SKELETON_LABEL_WIDTHS.map((width) => (
    <View key={width} style={styles.field}>
      <Skeleton width={width} height={14} />
      <Skeleton height={CONTROL_HEIGHT} borderRadius={radius.md} />
    </View>
  ));
  return (
    <QueryScreen
      isScrollable
      query={query}
      fallbackHeader={<Header title={title} leading="close" />}
      skeleton={skeleton}
    >
      {children}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
