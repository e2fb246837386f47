import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getVisibleData } from '../../api/combineQueries';
import { QueryView } from '../feedback/QueryView';

/** A `QueryView` whose children are a list. Its other states scroll, so Retry is always in reach. */
export function ListQueryView<Data>(props: ComponentProps<typeof QueryView<Data>>) {
  const data = getVisibleData(props.query);
  const hasList = data !== undefined && !props.isEmpty?.(data);
  if (hasList) return <QueryView {...props} />;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <QueryView {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
