import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {
  DateField,
  KitProvider,
  MultiChipGroup,
  SelectField,
  TimeField,
} from '..';

afterEach(() => jest.restoreAllMocks());

const press = name => fireEvent.press(screen.getByRole('button', {name}));

test("iOS's wheels start within bounds and give a local day", () => {
  const onChange = jest.fn();
  render(
    <DateField label="Onset" value="" max="2020-01-13" onChange={onChange} />,
    {wrapper: KitProvider},
  );
  press(/^Onset/);
  const wheels = screen.UNSAFE_getByType(DateTimePicker);
  expect(wheels.props.value).toEqual(new Date(2020, 0, 13));
  fireEvent(wheels, 'valueChange', {}, new Date(2019, 6, 2, 0, 30));
  expect(onChange).not.toHaveBeenCalled();
  press('Done');
  expect(onChange).toHaveBeenCalledWith('2019-07-02');
});

test("Android's dialog exchanges wall-clock times", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  const onChange = jest.fn();
  render(<TimeField label="From" value="14:30" onChange={onChange} />);
  press(/^From/);
  const [[dialog]] = open.mock.calls;
  expect(dialog).toMatchObject({
    mode: 'time',
    is24Hour: true,
    value: new Date(2001, 0, 10, 14, 30),
  });
  act(() => dialog.onValueChange({}, new Date(2001, 0, 10, 8, 5)));
  expect(onChange).toHaveBeenCalledWith('08:05');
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
