import { getTask, submitSignIn } from './support/account.mjs';
import { expect, test } from './support/index.mjs';

const NOTE = 'set an alarm at 3pm to stretch';

const expectReply = (fakes, pattern) =>
  expect
    .poll(() => fakes.assistantQueue.listReplies())
    .toMatchObject([{ reply: expect.stringMatching(pattern) }]);

test('a note dictated in the background sets its alarm and is confirmed', async ({
  app,
  fakes,
}) => {
  await app.launch();
  await fakes.lifecycle.setForeground(false);

  await fakes.assistantQueue.dictate(NOTE);

  await expectReply(fakes, /^Added 1 task\. Stretch, Today at 3:00\sPM\.$/);
  await expect
    .poll(() => fakes.notifier.listAlerts())
    .toMatchObject([{ kind: 'alarm', title: 'Stretch' }]);
});

test('a note dictated offline becomes one task after a relaunch', async ({
  api,
  app,
  fakes,
  page,
}) => {
  await app.launch({ isOnline: false });
  await fakes.assistantQueue.dictate(NOTE);
  await expectReply(fakes, /^Your note is saved, but its reminders aren't set yet/);

  await app.relaunch();
  await fakes.networkStatus.setOnline(true);

  await expect(getTask(page, 'Stretch')).toBeVisible();
  expect(await api.listRecords('/tasks')).toHaveLength(1);
});

test('a note dictated while signed out becomes a task at sign-in', async ({
  account,
  app,
  fakes,
  page,
}) => {
  await app.launch({ account: null });
  await fakes.assistantQueue.dictate(NOTE);

  await submitSignIn(page, account);

  await expect(getTask(page, 'Stretch')).toBeVisible();
});
