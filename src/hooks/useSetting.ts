import type { Settings } from '../schemas/settings';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useSettingsStore } from './useStores';

interface Setting<Value> {
  value: Value;
  /** `value` changes, and the screen reader speaks `announcement`, once the write has succeeded. */
  saveValue(value: Value, announcement?: string): Promise<void>;
  saveError: Error | null;
}

export function useSetting<Name extends keyof Settings>(name: Name): Setting<Settings[Name]> {
  const { accessibility } = useServices();
  const value = useSettingsStore(({ settings }) => settings[name]);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const { runAction, error } = useAction(
    async (nextValue: Settings[Name], announcement?: string) => {
      await updateSettings({ [name]: nextValue });
      if (announcement) accessibility.announceMessage(announcement);
    },
  );
  return { value, saveValue: runAction, saveError: error };
}
