import {
  activeSharing,
  createCrewPhone,
  createSharingPhone,
} from '../../../../test/createCrewPhone';
import type { Services } from '../../getServices';
import { getSosProgress } from '../outgoingSos';

const { userId, eventId } = activeSharing;
const medicalSos = { userId, eventId, kind: 'medical' } as const;

const listProgress = ({ sos }: Pick<Services, 'sos'>) => sos.getState().outbox.map(getSosProgress);
const getClientId = ({ sos }: Pick<Services, 'sos'>) => sos.getState().outbox[0]?.clientId ?? '';

it('stays unsent while offline', async () => {
  const phone = await createCrewPhone();
  phone.network.setOnline(false);

  await phone.sos.raise(medicalSos);

  expect(listProgress(phone)).toEqual(['unsent']);
});

it('is delivered after a restart, by the location task, ahead of the queued fixes', async () => {
  const phone = await createSharingPhone();
  phone.network.setOnline(false);
  await phone.emitReading(0);
  await phone.sos.raise(medicalSos);
  phone.network.setOnline(true);

  const services = phone.launch();
  await phone.emitReading(10);

  expect(phone.server.receivedKinds).toEqual(['sos', 'fixes']);
  expect(listProgress(services)).toEqual(['open']);
});

it('carries a position that is too inaccurate for a fix', async () => {
  const phone = await createSharingPhone();
  await phone.emitReading(0, { accuracyM: 900 });

  await phone.sos.raise(medicalSos);

  expect(phone.server.sosReports).toMatchObject([{ position: { accuracyM: 900 } }]);
});

it('is sent although it cannot be stored', async () => {
  const phone = await createCrewPhone();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.spyOn(phone.database, 'execute').mockRejectedValue(new Error('disk is full'));

  await phone.sos.raise(medicalSos);

  expect(listProgress(phone)).toEqual(['open']);
});

it("learns of race control's acknowledgement on refresh, under the same id", async () => {
  const phone = await createCrewPhone();
  await phone.sos.raise(medicalSos);
  phone.server.sosStatus = 'acknowledged';

  await phone.sos.refresh();

  expect(listProgress(phone)).toEqual(['acknowledged']);
  expect(new Set(phone.server.sosReports.map(({ clientId }) => clientId)).size).toBe(1);
});

it('reports a cancellation as pending until the server confirms it', async () => {
  const phone = await createCrewPhone();
  await phone.sos.raise(medicalSos);
  phone.network.setOnline(false);
  await phone.sos.cancel(getClientId(phone));
  expect(listProgress(phone)).toEqual(['cancelling']);

  phone.network.setOnline(true);
  await phone.sos.deliver();

  expect(listProgress(phone)).toEqual(['cancelled']);
});

it('sends a new SOS before the pending cancellation of the previous one', async () => {
  const phone = await createCrewPhone();
  phone.network.setOnline(false);
  await phone.sos.raise({ ...medicalSos, kind: 'mechanical' });
  await phone.sos.cancel(getClientId(phone));
  phone.network.setOnline(true);

  await phone.sos.raise(medicalSos);

  expect(phone.server.sosReports).toMatchObject([
    { kind: 'medical', isCancelled: false },
    { kind: 'mechanical', isCancelled: true },
  ]);
});

it('is no longer sent once race control has closed it', async () => {
  const phone = await createCrewPhone();
  phone.server.sosStatus = 'closed';
  await phone.sos.raise(medicalSos);

  await phone.sos.refresh();

  expect(phone.server.sosReports).toHaveLength(1);
});
