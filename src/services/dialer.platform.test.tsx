import { screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';

import { seedFavoritePerson } from '../../dev/seeds/seedFavoritePerson';
import { pressControl } from '../../test/renderApp';
import { renderWithDeviceServices } from '../../test/renderWithDeviceServices';
import { contact } from '../i18n/ptBR/contact';
import { deviceDialer } from './dialer';

const CRISIS_SETUP = { route: { name: 'Crisis', params: {} } };
const PERSON_SETUP = { route: { name: 'FavoritePerson' }, setUp: seedFavoritePerson };
const CALL_188 = 'Ligar para 188';
const CALL_NOTICE = /^A ligação não começou\..* disque 188\.$/;
const ENCODED_MESSAGE = encodeURIComponent(contact.message.support);

/** The URL schemes that an installed app handles. */
let handledSchemes;
let openedUrls;

/** Both native modules reject for an unhandled URL, and iOS also for a cancelled call prompt. */
async function openNativeUrl(url) {
  if (!handledSchemes.includes(url.split(':')[0])) throw new Error(`Unable to open URL: ${url}`);
  openedUrls.push(url);
  return true;
}

function renderWithDialer(setup) {
  return renderWithDeviceServices({ dialer: deviceDialer }, setup);
}

beforeEach(() => {
  handledSchemes = ['tel', 'sms', 'whatsapp'];
  openedUrls = [];
  jest.spyOn(Linking, 'openURL').mockImplementation(openNativeUrl);
  // `canOpenURL` can be false on a phone that can call.
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);
  jest.spyOn(Share, 'share').mockReset().mockResolvedValue({ action: 'sharedAction' });
});

describe('a call', () => {
  it('dials 188 without a country code', async () => {
    await renderWithDialer(CRISIS_SETUP);

    await pressControl(CALL_188);

    expect(openedUrls).toEqual(['tel:188']);
    expect(screen.queryByText(CALL_NOTICE)).toBeNull();
  });

  it('dials the favourite person in E.164', async () => {
    await renderWithDialer(PERSON_SETUP);

    await pressControl('Ligar para Mari Costa');

    expect(openedUrls).toEqual(['tel:+5511912345678']);
  });

  it('gives the number, and names no cause, after a cancel or without a phone app', async () => {
    handledSchemes = [];
    await renderWithDialer(CRISIS_SETUP);

    await pressControl(CALL_188);

    expect(screen.getByText(CALL_NOTICE)).toBeOnTheScreen();
  });

  it('works after a cancel, and removes the notice', async () => {
    await renderWithDialer(CRISIS_SETUP);
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:188'));
    await pressControl(CALL_188);

    await pressControl(CALL_188);

    expect(openedUrls).toEqual(['tel:188']);
    expect(screen.queryByText(CALL_NOTICE)).toBeNull();
  });
});

describe('an SMS', () => {
  it("opens with the ready text, after the platform's separator", async () => {
    await renderWithDialer(PERSON_SETUP);

    await pressControl(/SMS/);

    const separator = { ios: '&', android: '?' }[Platform.OS];
    expect(openedUrls).toEqual([`sms:+5511912345678${separator}body=${ENCODED_MESSAGE}`]);
  });

  it('gives the number without an SMS app', async () => {
    handledSchemes = ['tel'];
    await renderWithDialer(PERSON_SETUP);

    await pressControl(/SMS/);

    expect(screen.getByText(/SMS não abriu.*\(11\) 91234-5678/)).toBeOnTheScreen();
  });

  it('is not offered for a landline', async () => {
    await renderWithDialer({
      ...PERSON_SETUP,
      setUp: (context) => seedFavoritePerson(context, { phone: '+551131234567' }),
    });

    expect(screen.getByText('(11) 3123-4567')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /SMS/ })).toBeNull();
  });
});

describe('WhatsApp', () => {
  it("opens the favourite person's conversation from Crisis", async () => {
    await renderWithDialer({ ...CRISIS_SETUP, setUp: seedFavoritePerson });
    await pressControl(/^Escrever para Mari Costa/);

    await pressControl('Enviar pelo WhatsApp');

    expect(openedUrls).toEqual([`whatsapp://send?phone=5511912345678&text=${ENCODED_MESSAGE}`]);
  });

  it("opens the person's conversation with the text encoded", async () => {
    await deviceDialer.openWhatsApp('+5511912345678', 'Você & eu?\n#1');

    expect(openedUrls).toEqual([
      'whatsapp://send?phone=5511912345678&text=Voc%C3%AA%20%26%20eu%3F%0A%231',
    ]);
    expect(Share.share).not.toHaveBeenCalled();
  });

  it('falls back to the share sheet, and not to a web page, when it is not installed', async () => {
    handledSchemes = ['https'];

    await deviceDialer.openWhatsApp('+5511912345678', 'Oi');

    expect(openedUrls).toEqual([]);
    expect(Share.share).toHaveBeenCalledWith({ message: 'Oi' });
  });
});
