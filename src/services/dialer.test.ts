import { openURL } from 'expo-linking';

import { deviceDialer } from './dialer';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

it('dials a short code without a country code', async () => {
  await deviceDialer.openCall('188');

  expect(openURL).toHaveBeenLastCalledWith('tel:188');
});

it('encodes the message of an SMS', async () => {
  await deviceDialer.openSms('+5511912345678', 'Você & eu?');

  expect(openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(/^sms:\+5511912345678[?&]body=Voc%C3%AA%20%26%20eu%3F$/),
  );
});
