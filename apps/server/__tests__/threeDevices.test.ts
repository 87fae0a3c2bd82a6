/** Random days in the life of three devices. `SCHEDULES=1000 npx jest threeDevices` runs more. */
import { DAY_MS, HOUR_MS } from '@fudemichi/study';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { inOrder, startDevice, stopDevices, syncInTurn } from '../test/devices/device';
import { startTestServer } from '../test/testServer';

const SCHEDULES = Number(process.env.SCHEDULES ?? 40);
const SEED = 20270108;

const SHARED_ITEMS = ['k_行', 'k_来'];
/** Each is written on one device only, so no answer to it may lose to another. */
const OWN_ITEMS = ['k_一', 'k_二', 'k_三'];

const anAnswer = fc.record({
  item: fc.constantFrom('own', ...SHARED_ITEMS),
  correct: fc.boolean(),
});
const aFate = fc.oneof(
  fc.constant('arrives'),
  fc.constantFrom('lost', 'replyLost', 'repeated', 'heldUp'),
  fc.record({ meanwhile: anAnswer }),
);
const step = (weight, action, fields = {}) => ({
  weight,
  arbitrary: fc.record({ action: fc.constant(action), on: fc.nat(2), ...fields }),
});
const aStep = fc.oneof(
  step(6, 'answer', { answer: anAnswer }),
  step(6, 'sync', { fates: fc.array(aFate, { maxLength: 5 }) }),
  step(2, 'toggleExposure', { item: fc.constantFrom(...SHARED_ITEMS) }),
  step(1, 'syncAllAtOnce'),
  step(1, 'toggleOffline'),
  step(1, 'deliverHeldUp'),
  step(1, 'relaunch'),
  step(1, 'wait', { hours: fc.integer({ min: 1, max: 30 }) }),
);
const aClockError = fc.constantFrom(0, -DAY_MS, DAY_MS);
const aSchedule = fc.record({
  clockErrors: fc.tuple(aClockError, aClockError, aClockError),
  steps: fc.array(aStep, { maxLength: 60, size: 'max' }),
});

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

/** Plays the schedule, then lets every device sync in peace. */
async function play({ clockErrors, steps }) {
  const email = `${randomUUID()}@example.com`;
  const devices = await Promise.all(clockErrors.map(error => startDevice(server, error)));
  for (const device of devices) await device.signIn(email);

  const sessionsWritten = new Map();
  const write = (on, { item, correct }) => {
    const session = devices[on].answer(item === 'own' ? OWN_ITEMS[on] : item, correct);
    sessionsWritten.set(session.id, session);
  };
  const actions = {
    answer: ({ on, answer }) => write(on, answer),
    toggleExposure: ({ on, item }) => devices[on].toggleExposure(item),
    sync({ on, fates }) {
      devices[on].network.fates = fates.map(fate =>
        fate.meanwhile ? () => write(on, fate.meanwhile) : fate,
      );
      return devices[on].sync();
    },
    syncAllAtOnce: () => Promise.all(devices.map(device => device.sync())),
    toggleOffline: ({ on }) => (devices[on].network.offline = !devices[on].network.offline),
    deliverHeldUp: ({ on }) => devices[on].network.deliverHeldUp(),
    relaunch: ({ on }) => devices[on].relaunch(),
    wait: ({ hours }) => server.passTime(hours * HOUR_MS),
  };
  for (const { action, ...details } of steps) await actions[action](details);

  devices.forEach(({ network }) => Object.assign(network, { offline: false, fates: [] }));
  await syncInTurn(...devices, ...devices);
  const { data } = await devices[0].store.api.get('/progress');
  return { devices, onServer: inOrder(data), sessionsWritten: [...sessionsWritten.values()] };
}

test(
  'three devices end up alike and lose nothing, whatever their networks and clocks do',
  async () => {
    const property = fc.asyncProperty(aSchedule, async schedule => {
      const { devices, onServer, sessionsWritten } = await play(schedule);
      const results = sessionsWritten.flatMap(session => session.results);

      for (const device of devices) expect(device.rows()).toEqual(onServer);
      expect(onServer.sessions).toEqual(expect.arrayContaining(sessionsWritten));
      for (const item of OWN_ITEMS) {
        expect(devices[0].answersTo(item)).toBe(results.filter(r => r.item_id === item).length);
      }
    });
    await fc.assert(property.afterEach(stopDevices), { seed: SEED, numRuns: SCHEDULES });
  },
  SCHEDULES * 5000,
);
