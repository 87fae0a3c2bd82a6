import { codeIn } from '../src/lib/typedCode';

test.each([
  ['123', '123'],
  ['１２３４５６', '123456'],
  [' 123 456\n', '123456'],
  ['123-456', '123456'],
  ['Your sign-in code is 012345\n\nIt works once, within 10 minutes.', '012345'],
  ['999999123456', '123456'],
  ['code', ''],
])('the code in %j is %j', (text, code) => {
  expect(codeIn(text)).toBe(code);
});
