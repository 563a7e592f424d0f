import { createPhone } from './phone';
import { startServer } from './server';
import { controlTime } from './time';

/**
 * One server for a test file, and for each test a new family (`mum`, `kid`), a movable `time` and `phoneOf(member)`.
 * `load` is as for `createPhone`.
 */
export function setUpHousehold(load) {
  const phones = [];
  const household = {
    async phoneOf(member) {
      const phone = await createPhone(household.server, load);
      phones.push(phone);
      await phone.signIn(member);
      return phone;
    },
    async statusOf({ id }) {
      return (await household.mum.api.get('/status')).data.members.find((member) => member.id === id);
    },
  };

  beforeAll(async () => {
    // These tests cause the failures that the app warns of.
    jest.spyOn(console, 'warn').mockImplementation();
    household.server = await startServer();
    household.time = controlTime(household.server);
  });
  beforeEach(async () => {
    household.time.setPhoneClockOutBy(0);
    [household.mum, household.kid] = await household.server.createFamily('Mum', 'Kid');
  });
  afterEach(() => phones.splice(0).forEach((phone) => phone.close()));
  afterAll(async () => {
    household.time.release();
    await household.server.stop();
  });
  return household;
}
