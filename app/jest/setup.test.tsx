import {render, screen} from '@testing-library/react-native';
import {View} from 'react-native';

test('a string outside Text fails a test, at once or in a later render', () => {
  expect(() => render(<View> </View>)).toThrow('outside Text');
  render(<View />);
  expect(() => screen.rerender(<View>Late</View>)).toThrow('outside Text');
});
