import { defineScene, expect, getTimestamp } from '../support/index.mjs';

defineScene('ringing alarm', async ({ app, page }) => {
  await app.launch({ ringingAlarm: { title: 'Stretch', fireAt: getTimestamp('15:00') } });
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
});

defineScene('notification banner', async ({ app, fakes, page }) => {
  await app.launch();
  await fakes.notifier.showNotification({
    id: 'plumber',
    title: 'Call the plumber',
    body: 'Due at 7:00 PM',
    url: 'voicedo://',
  });
  await expect(page.getByRole('button', { name: 'Notification: Call the plumber' })).toBeVisible();
});

defineScene('crash', async ({ app, page }) => {
  await app.launch();
  await expect(page.getByText('Nothing yet')).toBeVisible();
  await page.evaluate(() => {
    // React logs the error that the boundary catches, which would fail the scene.
    console.error = () => {};
    window.phone.adapters.device.getLocale = () => {
      throw new Error('The locale cannot be read');
    };
  });
  await page.getByRole('button', { name: 'New task' }).click();
  await expect(page.getByRole('button', { name: 'Restart' })).toBeVisible();
});
