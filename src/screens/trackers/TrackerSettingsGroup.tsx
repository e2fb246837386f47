import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpeedUnit, TrackerSettings } from '../../api/generated/endpoints';
import { OptionSheet } from '../../components/form';
import { ListGroup, ListRow } from '../../components/ui';

const INTERVALS_S = [10, 30, 60, 120, 300, 600, 900, 1800];
const SPEED_UNITS: SpeedUnit[] = ['knots', 'mps', 'kmh', 'mph'];

interface TrackerSettingsGroupProps {
  settings: Required<TrackerSettings>;
  isDisabled: boolean;
  onChange: (changes: TrackerSettings) => void;
}

export function TrackerSettingsGroup({
  settings,
  isDisabled,
  onChange,
}: TrackerSettingsGroupProps) {
  const { t } = useTranslation('control');
  const [openSheet, setOpenSheet] = useState<'interval' | 'speedUnit'>();
  const closeSheet = () => setOpenSheet(undefined);
  const formatInterval = (seconds: number) =>
    seconds % 60
      ? t('setup.seconds', { count: seconds })
      : t('setup.minutes', { count: seconds / 60 });

  return (
    <>
      <ListGroup title={t('setup.settings')}>
        <ListRow
          title={t('setup.interval')}
          subtitle={t('setup.intervalHint')}
          value={formatInterval(settings.reportingIntervalS)}
          disabled={isDisabled}
          onPress={() => setOpenSheet('interval')}
        />
        <ListRow
          title={t('setup.speedUnit')}
          subtitle={t('setup.speedUnitHint')}
          value={t(`setup.units.${settings.speedUnit}`)}
          disabled={isDisabled}
          onPress={() => setOpenSheet('speedUnit')}
        />
      </ListGroup>
      <OptionSheet
        visible={openSheet === 'interval'}
        title={t('setup.interval')}
        options={INTERVALS_S.map((value) => ({ value, label: formatInterval(value) }))}
        value={settings.reportingIntervalS}
        onSelect={(reportingIntervalS) => onChange({ reportingIntervalS })}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'speedUnit'}
        title={t('setup.speedUnit')}
        options={SPEED_UNITS.map((value) => ({
          value,
          label: t(`setup.units.${value}`),
          description: t(`setup.unitHints.${value}`),
        }))}
        value={settings.speedUnit}
        onSelect={(speedUnit) => onChange({ speedUnit })}
        onClose={closeSheet}
      />
    </>
  );
}
