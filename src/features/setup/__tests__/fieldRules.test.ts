import { buildIntegerRules } from '../fieldRules';

const { validate } = buildIntegerRules({ minimum: 50, maximum: 2000 }, 'invalid');

test.each(['50', '2000', ' 300 '])('%p is accepted', (text) => {
  expect(validate(text)).toBe(true);
});

test.each(['', '49', '2001', '300.5', '1e3', '300 m'])('%p is refused', (text) => {
  expect(validate(text)).toBe('invalid');
});
