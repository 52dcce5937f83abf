import type { MainReportKind } from '@/api/reports';
import { useReport } from '@/hooks/use-reports';
import { useSelectedSite, useSiteToday } from '@/hooks/use-selected-site';

import { getDefaultPreset } from './report-kinds';

/** Loads a report for the dates and site that it opens with. */
export function useDefaultReport(kind: MainReportKind) {
  const preset = getDefaultPreset(kind, useSiteToday());
  const query = useReport(kind, { ...preset.range, siteId: useSelectedSite()?.id });
  return { preset, query };
}
