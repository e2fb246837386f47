import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { WaypointRead } from '../../api/generated/endpoints';
import { NumberField, TextField } from '../../components/form';
import { Button, Notice, Sheet } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';

const MAX_NAME_LENGTH = 80;
const MIN_RADIUS_M = 5;
const MAX_RADIUS_M = 10_000;

export type WaypointEdit = Pick<WaypointRead, 'number' | 'name' | 'radiusM'>;

interface WaypointSheetProps {
  waypoint: WaypointRead;
  /** Followed by `onClose`. */
  onApply: (edit: WaypointEdit) => void;
  onClose: () => void;
}

export function WaypointSheet({ waypoint, onApply, onClose }: WaypointSheetProps) {
  const { t } = useTranslation('guidance');
  const format = useFormatters();
  const { shortUnit } = format;
  const { number, name, radiusM, guidance } = waypoint;
  const radiusError = t('editor.waypoint.radiusRange', {
    min: format.shortDistance(MIN_RADIUS_M),
    max: format.shortDistance(MAX_RADIUS_M),
  });
  const schema = z.object({
    name: z.string().trim().min(1, t('editor.waypoint.nameRequired')),
    radius: z
      .number({ message: radiusError })
      .min(shortUnit.fromMeters(MIN_RADIUS_M), radiusError)
      .max(shortUnit.fromMeters(MAX_RADIUS_M), radiusError),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name, radius: shortUnit.fromMeters(radiusM) },
  });

  const applyEdit = handleSubmit((values) => {
    onApply({ number, name: values.name, radiusM: shortUnit.toMeters(values.radius) });
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('editor.waypoint.title', { number })}
      onClose={onClose}
      footer={<Button label={t('editor.waypoint.apply')} onPress={applyEdit} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('editor.waypoint.name')}
        maxLength={MAX_NAME_LENGTH}
      />
      <NumberField
        control={control}
        name="radius"
        label={t('editor.waypoint.radius')}
        hint={t('editor.waypoint.radiusHint')}
        unit={shortUnit.symbol}
      />
      {guidance !== 'always' && (
        <Notice
          tone="info"
          title={t(`waypointTypes.${waypoint.type}`)}
          message={t(`editor.waypoint.guidance.${guidance}`)}
        />
      )}
    </Sheet>
  );
}
