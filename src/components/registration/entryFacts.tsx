import { useTranslation } from 'react-i18next';

import type { RegistrationRead } from '../../api/generated/endpoints';
import { useFormatters } from '../../hooks/useFormatters';
import { Fact } from './FactCard';

type Driver = Pick<
  RegistrationRead,
  | 'name'
  | 'birthDate'
  | 'nationality'
  | 'licenceNo'
  | 'bloodType'
  | 'emergencyName'
  | 'emergencyPhone'
  | 'coDriverName'
  | 'team'
>;

type Vehicle = Pick<RegistrationRead, 'vehicleMake' | 'vehicleModel' | 'plate' | 'requestedNumber'>;

export function useBloodTypeLabel() {
  const { t } = useTranslation('registration');
  return (bloodType: string) =>
    bloodType === '?' ? t('driver.unknownBloodType') : bloodType.replace('-', '−');
}

export function DriverFacts({ driver }: { driver: Driver }) {
  const { t } = useTranslation('registration');
  const format = useFormatters();
  const getBloodTypeLabel = useBloodTypeLabel();
  return (
    <>
      <Fact label={t('fields.name')} value={driver.name} />
      <Fact label={t('fields.birthDate')} value={format.date(driver.birthDate, 'medium')} />
      <Fact label={t('fields.nationality')} value={format.country(driver.nationality)} />
      <Fact label={t('fields.licenceNo')} value={driver.licenceNo} />
      <Fact label={t('fields.bloodType')} value={getBloodTypeLabel(driver.bloodType)} />
      <Fact label={t('driver.emergencyContact')} value={driver.emergencyName} />
      <Fact label={t('fields.emergencyPhone')} value={driver.emergencyPhone} />
      <Fact label={t('fields.coDriverName')} value={driver.coDriverName} />
      <Fact label={t('fields.team')} value={driver.team} />
    </>
  );
}

export function VehicleFacts({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('registration');
  return (
    <>
      <Fact label={t('fields.vehicleMake')} value={vehicle.vehicleMake} />
      <Fact label={t('fields.vehicleModel')} value={vehicle.vehicleModel} />
      <Fact label={t('fields.plate')} value={vehicle.plate} />
      <Fact
        label={t('fields.requestedNumber')}
        value={String(vehicle.requestedNumber ?? t('vehicle.anyNumber'))}
      />
    </>
  );
}
