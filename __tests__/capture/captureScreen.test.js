import { fireEvent, screen } from '@testing-library/react-native';
import { queueCapture, selectCaptures } from '../../src/store/captures';
import { addCaptureRoutes } from '../support/captureRoutes';
import { createTestRuntime, flushPromises } from '../support/createTestRuntime';
import { getButton } from '../support/queries';
import { renderRuntime, runAndSettle } from '../support/renderApp';
import { listTitles } from '../support/tasks';

const NOTE = 'buy milk and call the plumber';

async function openCapture(settleCapture, cardName) {
  const runtime = await createTestRuntime({ configureServer: addCaptureRoutes });
  runtime.dispatch(queueCapture({ text: NOTE }));
  await flushPromises();
  settleCapture(runtime.server.captures);
  await flushPromises();
  const app = await renderRuntime(runtime);
  await app.user.press(getButton(cardName));
  return app;
}

describe('the review of a finished capture', () => {
  const openReview = () =>
    openCapture(
      captures => captures.finish([{ title: 'Buy milk' }, { title: 'Call the plumber' }]),
      '2 tasks added, Review',
    );

  test('Keep all dismisses the capture and keeps its tasks', async () => {
    const app = await openReview();

    await app.user.press(getButton('Keep all'));

    expect(app.select(selectCaptures)).toEqual([]);
    expect(listTitles(app)).toEqual(['Buy milk', 'Call the plumber']);
  });

  test('Keep all saves a title that is being edited', async () => {
    const app = await openReview();
    await fireEvent.changeText(screen.getByDisplayValue('Buy milk'), 'Buy oat milk');

    await app.user.press(getButton('Keep all'));

    expect(listTitles(app)).toContain('Buy oat milk');
  });

  test('one task can be removed', async () => {
    const app = await openReview();

    await app.user.press(getButton('Remove Buy milk'));

    expect(listTitles(app)).toEqual(['Call the plumber']);
  });

  test('Discard deletes the tasks until Undo', async () => {
    const app = await openReview();
    await app.user.press(getButton('Discard'));
    expect(listTitles(app)).toEqual([]);

    await app.user.press(getButton('Undo'));

    expect(listTitles(app)).toHaveLength(2);
  });
});

describe('a failed capture', () => {
  const openFailure = () =>
    openCapture(captures => captures.fail('ai_unavailable'), "Couldn't add tasks, See options");

  test('gives the reason without a code', async () => {
    await openFailure();

    expect(screen.getByText(/didn't give a usable answer/)).toBeOnTheScreen();
  });

  test('Retry leads to the review', async () => {
    const { user, server } = await openFailure();

    await user.press(getButton('Retry'));
    await runAndSettle(() => server.captures.finish([{ title: 'Buy milk' }]));

    expect(await screen.findByRole('heading', { name: '1 task added' })).toBeOnTheScreen();
  });

  test('"Add as a task" replaces it with one task', async () => {
    const app = await openFailure();

    await app.user.press(getButton('Add as a task'));

    expect(listTitles(app)).toEqual([NOTE]);
    expect(app.select(selectCaptures)).toEqual([]);
  });
});

test('a refused memo without a transcript opens the editor, and is kept', async () => {
  const runtime = await createTestRuntime({ user: { aiConsentAt: null } });
  runtime.dispatch(queueCapture({ audio: { fileName: 'memo.m4a', durationSec: 5 } }));
  const app = await renderRuntime(runtime);
  await app.user.press(getButton('AI features are off, See options'));

  await app.user.press(getButton('Add as a task'));

  expect(screen.getByRole('heading', { name: 'New task' })).toBeOnTheScreen();
  expect(app.select(selectCaptures)).toHaveLength(1);
});
