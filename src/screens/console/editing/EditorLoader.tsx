import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QueryState } from '../../../api/combineQueries';
import { isAccessError } from '../../../api/errors';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header, Screen } from '../../../components/layout';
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
  if (query.currentData !== undefined && !isAccessError(query.error)) {
    return children(query.currentData);
  }
  const skeleton = SKELETON_LABEL_WIDTHS.map((width) => (
    <View key={width} style={styles.field}>
      <Skeleton width={width} height={14} />
      <Skeleton height={CONTROL_HEIGHT} borderRadius={radius.md} />
    </View>
  ));
  return (
    <Screen isScrollable header={<Header title={title} leading="close" />}>
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
