import {fireEvent, render, screen} from '@testing-library/react-native';
import {DayStrip} from './DayStrip';

function show(value: string) {
  const onChange = jest.fn();
  render(
    <DayStrip
      value={value}
      onChange={onChange}
      today="2027-01-13"
      min="2027-01-13"
      max="2027-01-19"
      describe={day => (day === '2027-01-15' ? '3 free times' : undefined)}
    />,
  );
  return onChange;
}

test('a Sunday ends its week, and days before the minimum are disabled', () => {
  show('2027-01-17');
  const days = screen.getAllByRole('radio');
  expect(days).toHaveLength(7);
  expect(days[0]).toHaveAccessibleName(/Monday,? 11 January/);
  expect(days[1]).toBeDisabled();
  expect(days[2]).toHaveAccessibleName(/13 January, Today/);
  expect(days[4]).toHaveAccessibleName(/3 free times/);
  expect(days[6]).toBeChecked();
});

test('the arrows stop at the limits', () => {
  const onChange = show('2027-01-15');
  expect(screen.getByRole('button', {name: 'Previous week'})).toBeDisabled();
  fireEvent.press(screen.getByRole('button', {name: 'Next week'}));
  expect(onChange).toHaveBeenCalledWith('2027-01-19');
});
