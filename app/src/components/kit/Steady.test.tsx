import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Pressable} from 'react-native';
import {Steady} from './Steady';

test('the second tap of a double tap misses the control that took its place', async () => {
  jest.useFakeTimers();
  const onPress = jest.fn();
  const showing = (name: string) => (
    <Steady showing={name}>
      <Pressable role="button" onPress={onPress} />
    </Steady>
  );
  const tap = () => fireEvent.press(screen.getByRole('button'));

  await render(showing('set'));
  await tap();
  await screen.rerender(showing('rest'));
  await tap();
  expect(onPress).toHaveBeenCalledTimes(1);

  await act(() => jest.advanceTimersByTime(300));
  await tap();
  expect(onPress).toHaveBeenCalledTimes(2);
  jest.useRealTimers();
});
