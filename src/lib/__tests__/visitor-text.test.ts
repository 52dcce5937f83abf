import { describeHostAlert } from '../visitor-text';

const NO_DELIVERIES = { inApp: 'none', push: 'none', email: 'none', sms: 'none' } as const;

test.each([
  [{ push: 'sent', sms: 'sent', email: 'sent' }, 'Priya was told by push, SMS and e-mail.'],
  [{ push: 'sent', sms: 'pending', email: 'failed' }, 'Priya was told by push.'],
  [{ inApp: 'sent', push: 'failed' }, 'Priya was told in the app.'],
  [{ sms: 'pending' }, 'Trying to reach Priya…'],
  [{ inApp: 'pending', push: 'failed' }, 'No message has reached Priya. Let them know yourself.'],
] as const)('the deliveries %j read "%s"', (states, expectedText) => {
  expect(describeHostAlert('Priya', { ...NO_DELIVERIES, ...states }).text).toBe(expectedText);
});
