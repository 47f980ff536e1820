import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {ConfirmProvider, useConfirm} from './confirm';

const question = {title: 'Archive this service?', confirmLabel: 'Archive'};

function askTimes(count: number) {
  const {result} = renderHook(useConfirm, {wrapper: ConfirmProvider});
  const answers: Promise<boolean>[] = [];
  act(() => {
    while (answers.length < count) answers.push(result.current(question));
  });
  return Promise.all(answers);
}

test.each([
  ['Archive', true],
  ['Cancel', false],
])('%s answers %s and closes the dialog', async (name, answer) => {
  const answers = askTimes(1);
  fireEvent.press(screen.getByRole('button', {name}));
  expect(await answers).toEqual([answer]);
  expect(screen.queryByText(question.title)).toBeNull();
});

test('a double tap confirms only once', async () => {
  const answers = askTimes(2);
  fireEvent.press(screen.getByRole('button', {name: 'Archive'}));
  expect(await answers).toEqual([false, true]);
});
