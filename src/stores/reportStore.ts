import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { ReportData } from '../domain/report/report';
import type { LocalDate } from '../schemas/datedRecord';
import { DEFAULT_REPORT_OPTIONS, type ReportOptions } from '../schemas/report';
import { readReportData, type ReportQuery } from './readReportData';
import type { StoreContext } from './storeContext';

export interface ReportState {
  /** Null until the first load. */
  options: ReportOptions | null;
  /** The items of "Quero falar sobre". */
  agenda: readonly string[];
  loadOptions(): Promise<void>;
  /**
   * `createPatch` receives the stored options, so that concurrent updates do not overwrite each
   * other.
   */
  updateOptions(createPatch: (options: ReportOptions) => Partial<ReportOptions>): Promise<void>;
  loadAgenda(): Promise<void>;
  saveAgenda(agenda: string[]): Promise<void>;
  readData(query: ReportQuery, today: LocalDate): Promise<ReportData>;
}

export function createReportStore({ repositories }: StoreContext): StoreApi<ReportState> {
  const optionsMutex = new Mutex();

  async function readOptions(): Promise<ReportOptions> {
    return { ...DEFAULT_REPORT_OPTIONS, ...(await repositories.reportOptions.readFields()) };
  }

  return createStore((set) => ({
    options: null,
    agenda: [],
    loadOptions: () => optionsMutex.runExclusive(async () => set({ options: await readOptions() })),
    updateOptions: (createPatch) =>
      optionsMutex.runExclusive(async () => {
        const options = await readOptions();
        const patch = createPatch(options);
        await repositories.reportOptions.writeFields(patch);
        set({ options: { ...options, ...patch } });
      }),
    async loadAgenda() {
      set({ agenda: (await repositories.agenda.readValue()) ?? [] });
    },
    async saveAgenda(agenda) {
      set({ agenda: await repositories.agenda.updateValue(() => agenda) });
    },
    readData: (query, today) => readReportData(repositories.database, query, today),
  }));
}
