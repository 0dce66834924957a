import { TaskSummary } from '../../src/screens/Tasks/TaskSummary';
import { buildTask } from '../support/builders';
import { getCheckbox } from '../support/queries';
import { advanceTimers, renderApp } from '../support/renderApp';

// TaskSummary is not memoized, so it renders whenever its row does.
jest.mock('../../src/screens/Tasks/TaskSummary', () => ({ TaskSummary: jest.fn(() => null) }));

test('checking off a task renders no other row', async () => {
  const tasks = ['A', 'B', 'C', 'D', 'E'].map((title, index) =>
    buildTask({ title, dueDate: `2027-02-0${index + 1}` }),
  );
  const { user } = await renderApp({ tasks });
  await advanceTimers(1000);
  TaskSummary.mockClear();

  await user.press(getCheckbox('C'));
  await advanceTimers(1000);

  const renderedTitles = TaskSummary.mock.calls.map(([{ task }]) => task.title);
  expect(new Set(renderedTitles)).toEqual(new Set(['C']));
});
