import { typeNote } from '../support/capture.mjs';
import { buildTask, defineScene, expect, getDate, seedSampleWeek } from '../support/index.mjs';

async function openAlarmTask({ api, app, page }, launchOptions, dueDate = getDate(1)) {
  const task = buildTask({ title: 'Stretch', dueDate, dueTime: '15:00', reminder: 'alarm' });
  await api.putRecords('/tasks', [task]);
  await app.launch({ initialUrl: `voicedo://tasks/${task.id}`, ...launchOptions });
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
}

defineScene('tasks-notifications-off', async ({ api, app, page }) => {
  await seedSampleWeek(api);
  await app.launch({ permissions: { notifications: 'undetermined', alarms: 'undetermined' } });
  await expect(page.getByRole('button', { name: 'Allow' })).toBeVisible();
});

defineScene('exact-alarm-prompt', async ({ app, page }) => {
  await app.launch({ platform: 'android', permissions: { exactAlarms: 'denied' } });
  await typeNote(page, 'set an alarm at 3pm to stretch');
  await expect(page.getByRole('heading', { name: 'Let your alarms ring' })).toBeVisible();
});

defineScene('editor-android-permissions-off', ({ api, app, page }) =>
  openAlarmTask(
    { api, app, page },
    {
      platform: 'android',
      permissions: { notifications: 'denied', exactAlarms: 'denied', fullScreen: 'denied' },
    },
  ),
);

defineScene('editor-time-sensitive', ({ api, app, page }) =>
  openAlarmTask({ api, app, page }, { permissions: { alarms: 'unavailable' } }),
);

defineScene('editor-time-passed', ({ api, app, page }) =>
  openAlarmTask({ api, app, page }, {}, getDate(-1)),
);
