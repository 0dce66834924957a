import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { forkTestBackend } from '../../dev/stack/forkTestBackend';
import { createRecord } from '../../src/store/records';
import {
  deleteAccount,
  selectIsSessionExpired,
  selectUser,
  signIn,
  signUp,
} from '../../src/store/session';
import { selectRejectedRecords, selectUnsentCount } from '../../src/store/sync';
import { buildFocusSession, buildHabit, buildHabitCheck, buildTask } from '../support/builders';
import { LINK_STATES, SimulatedDevice } from './SimulatedDevice';

const MINUTE_MS = 60_000;
const CLOCK_SKEWS_MS = [60 * MINUTE_MS, -45 * MINUTE_MS, 1500];
const STEP_COUNT = 150;
const POLL_INTERVAL_MS = 20;
/** Far below the skews, so that stamps from an uncorrected clock still lose writes. */
const MAX_WRITE_GAP_MS = 1000;

const stepArbitrary = fc.record({
  kind: fc.constantFrom('write', 'write', 'write', 'sync', 'changeLink', 'restart'),
  deviceIndex: fc.nat(CLOCK_SKEWS_MS.length - 1),
  taskId: fc.constantFrom(...'abcdefghijkl'),
  deleted: fc.constantFrom(false, false, false, true),
  linkState: fc.constantFrom(...LINK_STATES),
});

let backend;

beforeAll(async () => {
  backend = await forkTestBackend();
});

afterAll(() => backend.stop());

/** Returns one synced device per skew, all signed in to one new account. */
async function createDevices(clockSkewsMs) {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'long enough' };
  const devices = clockSkewsMs.map(skewMs => new SimulatedDevice(backend.apiUrl, skewMs));
  for (const device of devices) {
    await device.launch();
    await device.dispatch(device === devices[0] ? signUp(credentials) : signIn(credentials));
    await device.sync();
  }
  return devices;
}

async function waitUntil(predicate) {
  while (!predicate()) {
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Writes that are closer together than the devices can measure time have no defined order. */
function waitOutClockErrors(devices) {
  const errorMs = Math.max(...devices.map(device => device.getClockErrorMs()));
  return sleep(Math.min(errorMs + 3, MAX_WRITE_GAP_MS));
}

/** Runs the steps, and returns the title of each task whose last write was no deletion. */
async function runSteps(devices, steps) {
  const lastTitles = {};
  for (const [index, { kind, deviceIndex, taskId, deleted, linkState }] of steps.entries()) {
    const device = devices[deviceIndex];
    if (kind === 'write') {
      await waitOutClockErrors(devices);
      device.writeTask(taskId, { title: `Write ${index}`, deleted });
      lastTitles[taskId] = deleted ? undefined : `Write ${index}`;
      await waitOutClockErrors(devices);
    } else if (kind === 'sync') {
      await Promise.allSettled([device.sync()]);
    } else if (kind === 'changeLink') {
      device.setLinkState(linkState);
    } else {
      await device.launch();
    }
  }
  return lastTitles;
}

test.each([1, 2, 3, 4, 5])(
  'three devices with wrong clocks, lost messages and restarts keep every last write (seed %i)',
  async seed => {
    const devices = await createDevices(CLOCK_SKEWS_MS);

    const lastTitles = await runSteps(
      devices,
      fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT }),
    );
    for (const device of [...devices, ...devices]) {
      device.setLinkState('working');
      await device.sync();
    }

    const tasks = devices[0].listTasks();
    expect(Object.fromEntries(tasks.map(({ id, title }) => [id, title]))).toEqual(lastTitles);
    expect(devices.map(device => device.listTasks())).toEqual([tasks, tasks, tasks]);
    expect(devices.map(device => device.select(selectUnsentCount))).toEqual([0, 0, 0]);
  },
);

test('an edit reaches another device without a sync request', async () => {
  const [writer, reader] = await createDevices([0, 0]);

  writer.writeTask('a', { title: '😀'.repeat(200), deleted: false });
  await waitUntil(() => reader.listTasks().length > 0);

  expect(reader.listTasks()).toMatchObject([{ title: '😀'.repeat(200) }]);
});

test('the server accepts a record of each collection that the app creates', async () => {
  const [device] = await createDevices([0]);
  device.dispatch(createRecord('habits', buildHabit()));
  device.dispatch(createRecord('habitChecks', buildHabitCheck({ habitId: 'habit' })));
  device.dispatch(createRecord('focusSessions', buildFocusSession({ taskId: 'task' })));

  await device.sync();

  expect(device.select(selectUnsentCount)).toBe(0);
  expect(device.select(selectRejectedRecords)).toEqual([]);
});

test('an invalid record is rejected alone', async () => {
  const [device] = await createDevices([0]);
  device.dispatch(createRecord('tasks', buildTask({ title: 'Invalid', durationMin: 0 })));
  device.dispatch(createRecord('tasks', buildTask({ title: 'Valid' })));

  await device.sync();

  expect(device.listTasks()).toMatchObject([{ title: 'Valid' }]);
  expect(device.select(selectRejectedRecords)).toMatchObject([{ record: { title: 'Invalid' } }]);
});

test('deleting the account clears this device and ends the session of another', async () => {
  const [device, otherDevice] = await createDevices([0, 0]);

  await device.dispatch(deleteAccount());
  await waitUntil(() => otherDevice.select(selectIsSessionExpired));

  expect(device.select(selectUser)).toBeNull();
});
