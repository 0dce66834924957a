import { UNFINISHED_REPLY, describeAddedTasks } from '../../src/domain/assistantReply';
import { createFormatters } from '../../src/domain/formatters';
import { IOS_DIRECTORY, readFile } from '../native/support/projectFiles';
import { buildTask } from '../support/builders';
import { HttpError } from '../support/HttpError';
import { advancePastPoll, createBackgroundApp, dictateNote } from './assistantSupport';

const ALARM_TASK = { title: 'Stretch', dueDate: '2027-01-10', dueTime: '15:00', reminder: 'alarm' };

const listReplies = app => app.assistantQueue.listReplies().map(({ reply }) => reply);

const describeTasks = taskFields =>
  describeAddedTasks(taskFields.map(buildTask), '2027-01-10', createFormatters('en-US', true));

async function dictateAndFinish(app, task) {
  await dictateNote(app);
  app.server.captures.finish([task]);
  await advancePastPoll();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the reply names each task with its date and time', () => {
  const tasks = [{ title: 'Buy milk', dueDate: '2027-01-11' }, ALARM_TASK, { title: 'Read' }];

  expect(describeTasks(tasks)).toBe(
    'Added 3 tasks. Buy milk, Tomorrow. Stretch, Today at 15:00. Read.',
  );
});

test('the reply counts the tasks after the third', () => {
  const tasks = ['A', 'B', 'C', 'D', 'E'].map(title => ({ title }));

  expect(describeTasks(tasks)).toBe('Added 5 tasks. A. B. C. And 2 more.');
});

test('the App Intent speaks the unfinished reply after its timeout', () => {
  expect(readFile(`${IOS_DIRECTORY}/Assistant/AddNoteIntent.swift`)).toContain(UNFINISHED_REPLY);
});

test('there is no reply while the capture is in progress', async () => {
  const app = await createBackgroundApp();

  await dictateNote(app);
  await advancePastPoll();

  expect(listReplies(app)).toEqual([]);
});

test('the alarm is scheduled before the reply is sent', async () => {
  const app = await createBackgroundApp();
  const alertsByReply = {};
  jest.spyOn(app.assistantQueue, 'sendReply').mockImplementation((_, reply) => {
    alertsByReply[reply] = app.notifier.listAlerts();
  });

  await dictateAndFinish(app, ALARM_TASK);

  expect(Object.entries(alertsByReply)).toEqual([
    [
      expect.stringMatching(/^Added 1 task\. Stretch, Today at 3:00\sPM\.$/),
      expect.arrayContaining([expect.objectContaining({ kind: 'alarm', title: 'Stretch' })]),
    ],
  ]);
});

test('the reply says when a permission keeps the reminder from arriving', async () => {
  const app = await createBackgroundApp({ permissions: { notifications: 'denied' } });

  await dictateAndFinish(app, { ...ALARM_TASK, reminder: 'notification' });

  expect(listReplies(app)).toEqual([expect.stringMatching(/^Added 1 task.*Notifications are off/)]);
});

test('the reply says that reminders are not set when scheduling fails', async () => {
  const app = await createBackgroundApp();
  jest.spyOn(app.notifier, 'schedule').mockRejectedValue(new Error('Scheduling failed'));

  await dictateAndFinish(app, ALARM_TASK);

  expect(listReplies(app)).toEqual([UNFINISHED_REPLY]);
});

test.each([
  ['offline', { isOnline: false }],
  ['signed out', { isSignedIn: false }],
  ['without consent', { user: { aiConsentAt: null } }],
])('%s, the reply says that the note is saved', async (_, options) => {
  const app = await createBackgroundApp(options);

  await dictateNote(app);

  expect(listReplies(app)).toEqual([UNFINISHED_REPLY]);
});

test('at the quota, the reply says that the note is saved', async () => {
  const app = await createBackgroundApp();
  app.server.route('POST /captures', () => {
    throw new HttpError(402, 'quota_reached');
  });

  await dictateNote(app);

  expect(listReplies(app)).toEqual([UNFINISHED_REPLY]);
});

test('a note that waits for a sign-in gets one reply', async () => {
  const app = await createBackgroundApp({ isSignedIn: false });
  const firstNote = await dictateNote(app);

  const secondNote = await dictateNote(app);

  expect(app.assistantQueue.listReplies()).toMatchObject([
    { noteId: firstNote.id },
    { noteId: secondNote.id },
  ]);
});
