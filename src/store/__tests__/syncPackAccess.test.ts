import { buildCredentials, buildUser } from '../../../test/buildUser';
import { createFakeAdapters } from '../../../test/createFakeAdapters';
import { downloadPack } from '../../../test/downloadPack';
import { getServices } from '../../services/getServices';
import { syncPackAccess } from '../sync/syncPackAccess';

const HOUR_MS = 3_600_000;

const flushPromises = () => new Promise(setImmediate);

async function createOrganizerPhone() {
  const adapters = createFakeAdapters();
  const services = getServices(adapters);
  await services.session.signIn(buildCredentials({ user: buildUser({ role: 'organizer' }) }));
  syncPackAccess(services);
  const restrictedUntil = new Date(Date.now() + HOUR_MS).toISOString();
  return {
    ...services,
    files: adapters.files.files,
    downloadReleased: () => downloadPack(adapters, services.offlinePacks, 'released'),
    downloadUnreleased: () =>
      downloadPack(adapters, services.offlinePacks, 'unreleased', { restrictedUntil }),
    async listStageIds() {
      await flushPromises();
      return Object.keys(services.offlinePacks.getState().packs);
    },
  };
}

it('keeps an unreleased pack while the organizer is signed in', async () => {
  const phone = await createOrganizerPhone();

  await phone.downloadUnreleased();

  expect(await phone.listStageIds()).toEqual(['unreleased']);
});

it('removes only the unreleased pack at sign-out', async () => {
  const phone = await createOrganizerPhone();
  await phone.downloadReleased();
  await phone.downloadUnreleased();

  await phone.session.signOut();

  expect(await phone.listStageIds()).toEqual(['released']);
});

it('removes the files of an unreleased pack whose download ends after the sign-out', async () => {
  const phone = await createOrganizerPhone();
  const download = phone.downloadUnreleased();

  await Promise.all([phone.session.signOut(), download]);

  expect(await phone.listStageIds()).toEqual([]);
  expect(phone.files.size).toBe(0);
});

it('keeps a pack whose route has been released since the download', async () => {
  const phone = await createOrganizerPhone();
  await phone.downloadUnreleased();
  phone.serverClock.setOffset(2 * HOUR_MS);

  await phone.session.signOut();

  expect(await phone.listStageIds()).toEqual(['unreleased']);
});
