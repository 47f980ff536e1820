import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';
import {eraseTokens, readTokens, writeTokens} from '.';

jest.mock('react-native-sensitive-info', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  deleteItem: jest.fn(),
}));

it('uses one keychain entry that asks for no biometrics', async () => {
  await writeTokens('secret');
  await readTokens();
  await eraseTokens();

  const [key, value, options] = jest.mocked(setItem).mock.calls[0];
  expect([value, options.accessControl]).toEqual(['secret', 'none']);
  expect(getItem).toHaveBeenCalledWith(key, options);
  expect(deleteItem).toHaveBeenCalledWith(key, options);
});

it("returns the entry's value, or null", async () => {
  jest
    .mocked(getItem)
    .mockResolvedValueOnce({value: 'secret'})
    .mockResolvedValueOnce(null);
  expect([await readTokens(), await readTokens()]).toEqual(['secret', null]);
});
