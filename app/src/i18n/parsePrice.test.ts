import {parsePrice, priceToText} from './parsePrice';

test.each([
  ['45,50', 'EUR', 4550],
  ['45.50', 'EUR', 4550],
  ['45.5', 'EUR', 4550],
  [' 45 ', 'EUR', 4500],
  ['45.', 'EUR', 4500],
  ['45,-', 'EUR', 4500],
  [',5', 'EUR', 50],
  ['0', 'EUR', 0],
  ['19.99', 'USD', 1999],
  ['1.15', 'USD', 115],
  ['£ 45.50', 'GBP', 4550],
  ['45,50\u00a0€', 'EUR', 4550],
  ['eur 45', 'EUR', 4500],
  ['$45', 'CAD', 4500],
  ['120 zł', 'PLN', 12000],
  ['kr. 450', 'DKK', 45000],
  ['1,234.50', 'USD', 123450],
  ['1.234,50', 'EUR', 123450],
  ['1 234,50', 'EUR', 123450],
  ['1\u202f234', 'EUR', 123400],
  ['1’234.50', 'CHF', 123450],
  ['1,23,456', 'INR', 12345600],
  ['1.234.567', 'EUR', 123456700],
  ['5,000', 'JPY', 5000],
  ['￥５０００', 'JPY', 5000],
  ['12.500', 'KWD', 12500],
  ['0,750', 'KWD', 750],
  ['٤٥٫٥٠', 'AED', 4550],
])('"%s" in %s is %d', (text, currency, minor) => {
  expect(parsePrice(text, currency)).toEqual({ok: true, minor});
});

test.each([
  ['1.234', 'EUR', 'ambiguous'],
  ['1,234', 'GBP', 'ambiguous'],
  ['12,500', 'KWD', 'ambiguous'],
  ['45.5555', 'EUR', 'tooPrecise'],
  ['45.5', 'JPY', 'tooPrecise'],
  ['€45', 'GBP', 'otherCurrency'],
  ['99999999999', 'EUR', 'tooLarge'],
  ['', 'EUR', 'unreadable'],
  ['-5', 'EUR', 'unreadable'],
  ['45k', 'EUR', 'unreadable'],
  ['45 50', 'EUR', 'unreadable'],
  ['1e3', 'EUR', 'unreadable'],
  ['4.5.5', 'EUR', 'unreadable'],
  ['40-50', 'EUR', 'unreadable'],
])('"%s" in %s is refused as %s', (text, currency, problem) => {
  expect(parsePrice(text, currency)).toMatchObject({ok: false, problem});
});

test('a refusal says how to write the price', () => {
  expect(parsePrice('1.234', 'EUR')).toMatchObject({
    message:
      '“1.234” can be read in two ways. Leave out thousands separators, as in 1200 or 45.50',
  });
  expect(parsePrice('45.5', 'JPY')).toMatchObject({
    message: 'JPY has no decimals',
  });
});

test.each(['GBP', 'JPY', 'KWD'])(
  'a stored %s price reads back unchanged',
  currency => {
    for (const minor of [0, 5, 1234, 4550, 48000, 1234567]) {
      expect(parsePrice(priceToText(minor, currency), currency)).toEqual({
        ok: true,
        minor,
      });
    }
  },
);
