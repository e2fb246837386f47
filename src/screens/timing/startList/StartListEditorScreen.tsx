import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetStartListQuery, type TimingSheet } from '../../../api/generated/endpoints';
import { QueryView } from '../../../components/feedback/QueryView';
import { Screen } from '../../../components/layout';
import { StartListHead, StartListItem } from '../../../components/results/StartListItem';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  NumberPlate,
  SkeletonList,
} from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { TimingSheetLoader } from '../TimingSheetLoader';
import { StartOrderSheet } from './StartOrderSheet';
import { StartTimeSheet, type Starter } from './StartTimeSheet';

export function StartListEditorScreen({ route }: RootScreenProps<'StartListEditor'>) {
  const { t } = useTranslation('timing');
  return (
    <TimingSheetLoader stageId={route.params.stageId} title={t('startList.title')}>
      {(sheet, header) => <StartListEditor sheet={sheet} header={header} />}
    </TimingSheetLoader>
  );
}

function StartListEditor({ sheet, header }: { sheet: TimingSheet; header: ReactNode }) {
  const { t } = useTranslation('timing');
  const { stageId, timeZone } = sheet;
  const query = useGetStartListQuery({ stageId });
  const [isOrdering, setIsOrdering] = useState(false);
  const [starter, setStarter] = useState<Starter>();
  const startList = query.currentData;
  const unlistedRows = sheet.rows.filter(({ startAt }) => !startAt);

  const unlistedGroup = unlistedRows.length > 0 && (
    <ListGroup title={t('startList.unlisted')} style={styles.unlisted}>
      {unlistedRows.map((row) => (
        <ListRow
          key={row.competitorId}
          leading={<NumberPlate raceNumber={row.raceNumber} color={row.colour} />}
          title={row.name}
          onPress={() => setStarter(row)}
        />
      ))}
    </ListGroup>
  );

  return (
    <Screen
      header={header}
      footer={
        startList && (
          <Button
            label={t(startList.rows.length > 0 ? 'startList.recreate' : 'startList.create')}
            variant={startList.rows.length > 0 ? 'secondary' : 'primary'}
            onPress={() => setIsOrdering(true)}
            style={styles.action}
          />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={<SkeletonList />}
        isEmpty={({ rows }) => rows.length === 0}
        empty={
          <EmptyState
            icon="list-outline"
            title={t('startList.none')}
            message={t('startList.emptyMessage')}
          />
        }
      >
        {({ rows }) => (
          <FlashList
            data={rows}
            keyExtractor={({ competitorId }) => competitorId}
            renderItem={({ item, index }) => (
              <StartListItem
                row={{ ...item, order: index + 1 }}
                timeZone={timeZone}
                onPress={() => setStarter(item)}
              />
            )}
            ListHeaderComponent={StartListHead}
            ListFooterComponent={unlistedGroup || null}
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </QueryView>
      {startList && isOrdering && (
        <StartOrderSheet
          stageId={stageId}
          startList={startList}
          onClose={() => setIsOrdering(false)}
        />
      )}
      {startList && starter && (
        <StartTimeSheet
          stageId={stageId}
          startList={startList}
          starter={starter}
          onClose={() => setStarter(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  unlisted: { margin: spacing.lg },
});
