import { getLicenceStatus } from './licence';

it.each([
  ['2027-01-10', 'expired'],
  ['2027-01-11', 'expiring'],
  ['2027-02-10', 'expiring'],
  ['2027-02-11', 'valid'],
])('on 2027-01-11, a licence that expires on %s is %s', (expiryDate, expectedStatus) => {
  expect(getLicenceStatus(expiryDate, '2027-01-11')).toBe(expectedStatus);
});
