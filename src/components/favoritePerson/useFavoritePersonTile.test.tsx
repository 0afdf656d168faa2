import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';

import { prepareApp } from '../../../dev/prepareApp';
import { seedFavoritePerson } from '../../../dev/seeds/seedFavoritePerson';
import { advanceTime } from '../../../test/renderApp';
import { StoresContext } from '../../hooks/useStores';
import { createStores } from '../../stores/createStores';
import { createLockStore } from '../../stores/lockStore';
import { useFavoritePersonTile } from './useFavoritePersonTile';

async function renderTile(setUp?) {
  jest.useFakeTimers();
  const { services } = await prepareApp({ setUp });
  const stores = createStores(services, jest.fn());
  await stores.getStore(createLockStore).getState().loadLock();
  const navigation = { navigate: jest.fn(), isFocused: () => true, addListener: () => jest.fn() };
  const { result } = renderHook(useFavoritePersonTile, {
    wrapper: ({ children }) => (
      <StoresContext value={stores}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </StoresContext>
    ),
  });
  await advanceTime();
  return { tile: result.current, navigate: navigation.navigate };
}

it('says that nobody is set and opens the dark editor', async () => {
  const { tile, navigate } = await renderTile();

  tile.onPress();

  expect(tile.subtitle).toBe('Ninguém ainda');
  expect(navigate).toHaveBeenCalledWith('FavoritePersonEditor', { isDark: true });
});

it("names the person and opens the person's screen", async () => {
  const { tile, navigate } = await renderTile(seedFavoritePerson);

  tile.onPress();

  expect(tile).toMatchObject({ title: 'Mari Costa', subtitle: 'Ligar ou escrever' });
  expect(navigate).toHaveBeenCalledWith('FavoritePerson');
});

it('does not show a failed read as nobody set', async () => {
  const { tile, navigate } = await renderTile(
    ({ services }) => (services.storage.failingReadKeys = /favoritePerson/),
  );

  tile.onPress();

  expect(tile.subtitle).not.toMatch(/Ninguém/);
  expect(navigate).toHaveBeenCalledWith('FavoritePerson');
});
