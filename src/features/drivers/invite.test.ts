import { getOpenInvite } from './invite';

const driver = { invite_code: 'NMYPRU', invite_expires_at: '2027-01-18T12:00:00Z' };

afterEach(() => jest.useRealTimers());

it('returns an invite until it expires', () => {
  jest.useFakeTimers({ now: new Date('2027-01-18T11:59:59Z') });

  expect(getOpenInvite(driver)?.invite_code).toBe('NMYPRU');
});

it('omits a cached invite that has since expired', () => {
  jest.useFakeTimers({ now: new Date('2027-01-18T12:00:00Z') });

  expect(getOpenInvite(driver)).toBeNull();
});
