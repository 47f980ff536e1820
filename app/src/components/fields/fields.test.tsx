import {fireEvent, render, screen} from '@testing-library/react-native';
import DatePicker from 'react-native-date-picker';
import {
  DateField,
  KitProvider,
  MultiChipGroup,
  SelectField,
  TimeField,
} from '@/components';

test("the phone's pickers exchange local days and wall-clock times", () => {
  const onChange = jest.fn();
  render(<DateField label="Onset" value="2027-01-13" onChange={onChange} />);
  expect(screen.UNSAFE_getByType(DatePicker).props.date).toEqual(
    new Date(2027, 0, 13),
  );
  fireEvent(
    screen.UNSAFE_getByType(DatePicker),
    'confirm',
    new Date(2027, 0, 2, 23, 59),
  );
  expect(onChange).toHaveBeenLastCalledWith('2027-01-02');

  render(<TimeField label="From" value="" onChange={onChange} />);
  fireEvent(
    screen.UNSAFE_getByType(DatePicker),
    'confirm',
    new Date(2001, 0, 10, 8, 5),
  );
  expect(onChange).toHaveBeenLastCalledWith('08:05');
});

test('chips toggle and keep the order of their options', () => {
  const onChange = jest.fn();
  const options = [
    {value: 1, label: 'Mon'},
    {value: 0, label: 'Sun'},
  ];
  render(
    <MultiChipGroup
      label="Days"
      options={options}
      value={[0]}
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('checkbox', {name: 'Mon'}));
  fireEvent.press(screen.getByRole('checkbox', {name: 'Sun'}));
  expect(onChange.mock.calls).toEqual([[[1, 0]], [[]]]);
});

test('a searchable select ignores case, accents and underscores', () => {
  const onChange = jest.fn();
  const options = ['Europe/London', 'America/Sao_Paulo'].map(value => ({
    value,
    label: value,
  }));
  render(
    <SelectField
      searchable
      label="Zone"
      options={options}
      value="Europe/London"
      onChange={onChange}
    />,
    {wrapper: KitProvider},
  );
  fireEvent.press(screen.getByRole('button', {name: 'Zone: Europe/London'}));
  fireEvent.changeText(screen.getByLabelText('Search'), 'são p');
  fireEvent.press(screen.getByRole('radio'));
  expect(onChange).toHaveBeenCalledWith('America/Sao_Paulo');
});
