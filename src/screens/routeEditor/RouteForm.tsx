import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WaypointRead } from '../../api/generated/endpoints';
import { Footer, UnsavedChangesGuard } from '../../components/layout';
import { Button, EmptyState, SectionLabel } from '../../components/ui';
import { spacing } from '../../theme';
import { GpxSource } from './GpxSource';
import { ReleaseFields } from './ReleaseFields';
import { RouteCard } from './RouteCard';
import { type RouteFormOptions, useRouteForm } from './useRouteForm';
import { WaypointRow } from './WaypointRow';
import { WaypointSheet } from './WaypointSheet';

export function RouteForm(options: RouteFormOptions) {
  const { t } = useTranslation('guidance');
  const form = useRouteForm(options);
  const [openWaypoint, setOpenWaypoint] = useState<WaypointRead | null>(null);
  const { route, gpxImport, waypoints } = form;

  const listHeader = (
    <View style={styles.header}>
      {!route && !gpxImport.draft && !gpxImport.refusal && (
        <EmptyState
          icon="trail-sign-outline"
          title={t('editor.empty.title')}
          message={t('editor.empty.message')}
        />
      )}
      <GpxSource gpxImport={gpxImport} hasRoute={route !== null} />
      {route && <RouteCard route={route} />}
      {route && <ReleaseFields control={form.control} timeZone={options.timeZone} />}
      {waypoints.length > 0 && (
        <SectionLabel style={styles.label}>{t('editor.waypoints')}</SectionLabel>
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={waypoints}
        keyExtractor={(waypoint) => String(waypoint.number)}
        renderItem={({ item }) => (
          <WaypointRow waypoint={item} onPress={() => setOpenWaypoint(item)} />
        )}
        ListHeaderComponent={listHeader}
        // The header changes height, and what is in view must not follow the rows below it.
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <Footer>
        <Button
          label={t('editor.save')}
          disabled={!form.canSave}
          isLoading={form.isSaving}
          onPress={form.save}
          style={styles.save}
        />
      </Footer>
      {openWaypoint && (
        <WaypointSheet
          waypoint={openWaypoint}
          onApply={form.applyEdit}
          onClose={() => setOpenWaypoint(null)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={form.hasChanges} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  label: { marginTop: spacing.sm },
  save: { flex: 1 },
});
