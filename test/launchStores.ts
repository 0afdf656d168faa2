import { createStores } from '../src/stores/createStores';
import { createDeletionStore } from '../src/stores/deletionStore';
import { createSessionStore } from '../src/stores/sessionStore';
import { createSettingsStore } from '../src/stores/settingsStore';
import { createUserDataStore } from '../src/stores/userDataStore';

export const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

/** Starts the stores as `App` does. `app.stores` follows each restart. */
export async function launchStores(services) {
  const getState = (createStore) => app.stores.getStore(createStore).getState();
  const app = {
    getDeletion: () => getState(createDeletionStore),
    getSession: () => getState(createSessionStore),
    getUserData: () => getState(createUserDataStore),
    saveNickname: (nickname) => getState(createSettingsStore).updateSettings({ nickname }),
  };
  function startStores(localDeletionResult) {
    app.stores = createStores(services, startStores, localDeletionResult);
    return app.getSession().startSession();
  }
  await startStores();
  await flushPromises();
  return app;
}
