import {render, renderHook, screen} from '@testing-library/react-native';
import {KitProvider} from '@/components/kit';
import {setCardVendor} from '@/lib/cards/vendor';
import {useCardEntry} from './useCardEntry';

jest.mock('@/api', () => ({
  useGetFeaturesQuery: () => ({currentData: {payments: 'gateway'}}),
}));

const CHARGE = {priceMinor: 4800, currency: 'GBP'};
const entry = () => renderHook(useCardEntry).result.current;

afterEach(() => setCardVendor(null));

test('a build with no vendor says that it cannot take cards', () => {
  const {view, getToken} = entry();
  render(view, {wrapper: KitProvider});
  expect(screen.getByText(/cannot take cards/)).toBeTruthy();
  expect(getToken).toBeUndefined();
});

test("the operator's vendor makes the token, and its failure pays nothing", async () => {
  const requestToken = jest
    .fn()
    .mockResolvedValueOnce('tok_1')
    .mockRejectedValueOnce(new Error('The sheet crashed'));
  setCardVendor({requestToken});
  const {getToken} = entry();
  expect(await getToken(CHARGE)).toBe('tok_1');
  expect(requestToken).toHaveBeenCalledWith(CHARGE);
  expect(await getToken(CHARGE)).toBeNull();
});
