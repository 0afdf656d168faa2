import { useCallback } from 'react';

import type { ReportData } from '../../domain/report/report';
import type { LoadStatus } from '../../hooks/useLoadOnFocus';
import { useQuery } from '../../hooks/useQuery';
import { useReportStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import type { ReportOptions } from '../../schemas/report';

export interface Report {
  data: ReportData;
  options: ReportOptions;
}

/** Loads the stored options and their data. During a change of period, `data` is the previous one's. */
export function useReport(): { report: Report | null; loadStatus: LoadStatus } {
  const today = useToday();
  const { options, loadOptions, readData } = useReportStore((state) => state);
  const { period, patterns = false } = options ?? {};
  const { value: data, loadStatus } = useQuery(
    useCallback(async () => {
      await loadOptions();
      // The first load of the options sets `period`, which runs this query again.
      return period === undefined ? null : readData({ period, patterns }, today);
    }, [loadOptions, readData, period, patterns, today]),
  );
  const report = data && options && { data, options };
  return { report, loadStatus: loadStatus === 'ready' && !report ? 'loading' : loadStatus };
}
