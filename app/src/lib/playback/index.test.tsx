import {fireEvent, render, screen} from '@testing-library/react-native';
import {Video} from '.';

// The real library runs here, down to the props of its native view.
it("hands the phone's player the address and the token, and hears it load", () => {
  const onLoad = jest.fn();
  const uri = 'https://clinic.test/media/42';
  const source = {uri, headers: {Authorization: 'Bearer t'}};
  render(<Video repeat muted source={source} onLoad={onLoad} />);

  const player = screen.UNSAFE_getByType('RCTVideo');
  expect(player.props).toMatchObject({
    repeat: true,
    muted: true,
    src: {
      uri,
      isNetwork: true,
      requestHeaders: [{key: 'Authorization', value: 'Bearer t'}],
    },
  });
  fireEvent(player, 'videoLoad', {nativeEvent: {duration: 4}});
  expect(onLoad).toHaveBeenCalledWith({duration: 4});
});
