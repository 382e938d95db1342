import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../../domain/time/createSerialQueue';
import { createSettingsRepository, LANGUAGES } from '../../storage/settingsRepository';

const SETTINGS_ID = 'current';

/** Holds the operator's settings; until they are changed, the phone's locale supplies them. */
export function createSettingsService({ recordStore, config }) {
  const repository = createSettingsRepository(recordStore);
  const enqueue = createSerialQueue();
  const store = createStore(() => ({
    units: config.deviceUnits,
    language: LANGUAGES.includes(config.deviceLanguage) ? config.deviceLanguage : 'en',
    smoothing: 'med',
    lookAheadS: 0.5,
    theme: 'system',
  }));

  return {
    store,

    async load() {
      const { id, ...settings } = (await repository.get(SETTINGS_ID)) ?? {};
      store.setState(settings);
    },

    updateSettings: (changes) =>
      enqueue(async () => {
        await repository.put({ ...store.getState(), ...changes, id: SETTINGS_ID });
        store.setState(changes);
      }),
  };
}
