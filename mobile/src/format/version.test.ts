import { isOlderVersion } from './version';

test.each([
  ['1.9.0', '1.10.0', true],
  ['1.10.0', '1.10.0', false],
  ['2.0.0', '1.10.5', false],
])('isOlderVersion(%s, %s) is %s', (version, otherVersion, expected) => {
  expect(isOlderVersion(version, otherVersion)).toBe(expected);
});
