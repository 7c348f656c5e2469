import {extractTerms, listCopyrights} from '../scripts/licenseText';
import licenses from '../src/constants/licenses.json';

test('a licence file is split into its copyright and its unwrapped terms', () => {
  const text =
    'MIT License\r\n\r\nCopyright (c) [2015] [Ann]\r\n\r\nPermission is\r\n  granted.\r\n\r\nAS IS.\r\n';

  expect(listCopyrights(text)).toEqual(['Copyright (c) 2015 Ann']);
  expect(extractTerms(text)).toBe('Permission is granted.\n\nAS IS.');
});

test.each([
  "Copyright (c) 4-digit year, Company or Person's Name",
  'Copyright [yyyy] [name of copyright owner]',
  'Copyright {yyyy} {name of copyright owner}',
  'Copyright (c) <year> <copyright holders>',
  'Copyright (c) [year] [fullname]',
])('the template line "%s" is no copyright', line => {
  expect(listCopyrights(line)).toEqual([]);
});

test('every package has a licence text', () => {
  const packagesWithoutText = licenses.packages.filter(
    ({textIndex}) => !licenses.texts[textIndex],
  );

  expect(packagesWithoutText).toEqual([]);
});

test("the notices show no template's placeholder", () => {
  expect(JSON.stringify(licenses)).not.toMatch(
    /yyyy|4-digit year|name of copyright owner|fullname/i,
  );
});
