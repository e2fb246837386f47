import { StyleSheet, View } from 'react-native';

import { combineQueries } from '../../api/combineQueries';
import { useListCategoriesQuery, useListCompetitorsQuery } from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton } from '../../components/ui';
import { radius, spacing } from '../../theme';
import type { HubTabProps } from '../hub/types';
import { LiveMap } from './LiveMap';

function MapSkeleton() {
  return (
    <View style={styles.skeleton}>
      <View style={styles.chips}>
        {[44, 64, 72, 72].map((width, index) => (
          <Skeleton key={index} width={width} height={34} borderRadius={radius.pill} />
        ))}
      </View>
      <Skeleton height={0} borderRadius={radius.lg} style={styles.map} />
    </View>
  );
}

export function LiveMapTab(props: HubTabProps) {
  const eventId = props.event.id;
  const competitors = useListCompetitorsQuery({ eventId });
  const categories = useListCategoriesQuery({ eventId });
  return (
    <QueryView query={combineQueries({ competitors, categories })} skeleton={<MapSkeleton />}>
      {(entryList) => <LiveMap {...props} {...entryList} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.md, padding: spacing.lg },
  chips: { flexDirection: 'row', gap: spacing.sm, overflow: 'hidden' },
  map: { flexGrow: 1 },
});
