import type { Settings } from '../schemas/settings';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useSettingsStore } from './useStores';

interface Setting<Value> {
  value: Value;
  /** `value` changes, and the screen reader speaks `announcement`, once the write has succeeded. */
  save(value: Value, announcement?: string): Promise<void>;
  saveError: Error | null;
}

export function useSetting<Name extends keyof Settings>(name: Name): Setting<Settings[Name]> {
  const { accessibility } = useServices();
  const value = useSettingsStore(({ settings }) => settings[name]);
  const update = useSettingsStore((state) => state.update);
  const { run, error } = useAction(async (nextValue: Settings[Name], announcement?: string) => {
    await update({ [name]: nextValue });
    if (announcement) accessibility.announce(announcement);
  });
  return { value, save: run, saveError: error };
}
