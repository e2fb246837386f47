import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type RouteOverview,
  type StageRead,
  useUpdateRouteMutation,
} from '../../api/generated/endpoints';
import { useReplaceRouteMutation } from '../../api/routeImport';
import { showErrorToast, showSuccessToast } from '../../components/feedback/toast';
import { useLeaveAfterSave } from '../../components/layout';
import { toReleaseAt, toReleaseValues } from './releaseForm';
import type { EditableRoute } from './RouteCard';
import { useGpxImport } from './useGpxImport';
import type { WaypointEdit } from './WaypointSheet';

export interface RouteFormOptions {
  stage: StageRead;
  timeZone: string;
  savedRoute: RouteOverview | undefined;
}

/** Collects a new file, waypoint edits and the release time, and saves them in one request. */
export function useRouteForm({ stage, timeZone, savedRoute }: RouteFormOptions) {
  const { t } = useTranslation('guidance');
  const leave = useLeaveAfterSave();
  const [replaceRoute] = useReplaceRouteMutation();
  const [updateRoute] = useUpdateRouteMutation();
  const [baseRoute, setBaseRoute] = useState(savedRoute);
  const [editsByNumber, setEditsByNumber] = useState<Record<number, WaypointEdit>>({});
  const gpxImport = useGpxImport(() => setEditsByNumber({}));
  const { control, formState, handleSubmit } = useForm({
    values: toReleaseValues(baseRoute?.releaseAt ?? null, stage.date, timeZone),
  });

  const { draft } = gpxImport;
  const edits = Object.values(editsByNumber);
  const hasChanges = draft !== null || edits.length > 0 || formState.isDirty;
  // Edits stay on the version that they started from, so that the server can detect a conflict.
  if (!hasChanges && baseRoute !== savedRoute) setBaseRoute(savedRoute);
  const route: EditableRoute | null = draft ? draft.route : (baseRoute ?? null);

  const save = handleSubmit(async (release) => {
    const changes = {
      releaseAt: toReleaseAt(release, timeZone),
      waypoints: edits,
      version: baseRoute?.version ?? 0,
    };
    const result = draft
      ? await replaceRoute({ stageId: stage.id, routeReplacement: { ...draft.source, ...changes } })
      : baseRoute && (await updateRoute({ routeId: baseRoute.id, routeUpdate: changes }));
    if (result?.error) return showErrorToast(result.error);
    showSuccessToast(t('editor.saved'));
    leave();
  });

  return {
    control,
    gpxImport,
    route,
    waypoints:
      route?.waypoints.map((waypoint) => ({ ...waypoint, ...editsByNumber[waypoint.number] })) ??
      [],
    hasChanges,
    canSave: hasChanges && route !== null && !gpxImport.isUploading && !gpxImport.isReading,
    isSaving: formState.isSubmitting,
    applyEdit: (edit: WaypointEdit) => setEditsByNumber({ ...editsByNumber, [edit.number]: edit }),
    save,
  };
}
