import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { seedFriends } from '../../dev/seeds/seedFriends';
import { pressControl } from '../../test/renderApp';
import { renderWithDeviceServices } from '../../test/renderWithDeviceServices';
import { deviceTextSharing } from './textSharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const FAILURE_NOTICE = /^Não foi possível copiar ou enviar/;

/** iOS never settles the promise when the user picks an app and then cancels inside it. */
const neverSettle = () => new Promise(() => undefined);

beforeEach(async () => {
  setStringAsync.mockReset().mockResolvedValue(true);
  jest.spyOn(Share, 'share').mockReset().mockResolvedValue({ action: 'sharedAction' });
  await renderWithDeviceServices(
    { textSharing: deviceTextSharing },
    { tab: 'Friends', route: { name: 'InviteCode' }, setUp: seedFriends() },
  );
});

describe('the share sheet', () => {
  it('receives the invitation with its code', async () => {
    await pressControl('Enviar');

    expect(Share.share).toHaveBeenCalledWith({ message: expect.stringMatching(/K7M ?2QX/) });
  });

  it('causes no notice when it is dismissed', async () => {
    Share.share.mockResolvedValue({ action: 'dismissedAction' });

    await pressControl('Enviar');

    expect(screen.queryByText(FAILURE_NOTICE)).toBeNull();
  });

  it('opens again after a share that never settles', async () => {
    Share.share.mockImplementation(neverSettle);
    await pressControl('Enviar');

    await pressControl('Enviar');

    expect(Share.share).toHaveBeenCalledTimes(2);
  });

  it('causes a notice when it cannot open', async () => {
    Share.share.mockRejectedValue(new Error('Failed to open share dialog'));

    await pressControl('Enviar');

    expect(screen.getByText(FAILURE_NOTICE)).toBeOnTheScreen();
  });
});

describe('the clipboard', () => {
  it('receives the code after a share that never settles', async () => {
    Share.share.mockImplementation(neverSettle);
    await pressControl('Enviar');

    await pressControl('Copiar');

    expect(setStringAsync).toHaveBeenCalledWith('K7M2QX');
    expect(screen.getByText('Copiado.')).toBeOnTheScreen();
  });

  it('causes a notice when it refuses the text', async () => {
    setStringAsync.mockResolvedValue(false);

    await pressControl('Copiar');

    expect(screen.getByText(FAILURE_NOTICE)).toBeOnTheScreen();
    expect(screen.queryByText('Copiado.')).toBeNull();
  });
});
