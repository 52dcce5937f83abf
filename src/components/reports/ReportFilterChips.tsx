import type { ReportFilter } from '@/api/reports';
import { ChipRow, OptionSheet, PickerChip, useSheet } from '@/components/shared';
import { useProfile } from '@/hooks/use-session';
import { describeDateRange } from '@/lib/date-range-presets';

const ALL_SITES_OPTION = {
  value: 'all',
  label: 'All sites',
  description: 'Totals, compared by site',
};

interface ReportFilterChipsProps {
  filter: ReportFilter;
  today: string;
  onPressDates: () => void;
  /** Called with undefined for all sites. */
  onSelectSite: (siteId: string | undefined) => void;
}

export function ReportFilterChips({
  filter,
  today,
  onPressDates,
  onSelectSite,
}: ReportFilterChipsProps) {
  const { organisation, sites } = useProfile();
  const siteSheet = useSheet();
  const options = [
    ...(organisation.deployment === 'enterprise' ? [ALL_SITES_OPTION] : []),
    ...sites.map((site) => ({ value: site.id, label: site.name })),
  ];
  const value = filter.siteId ?? ALL_SITES_OPTION.value;

  return (
    <>
      <ChipRow>
        <PickerChip
          icon="calendar-outline"
          label="Dates"
          value={describeDateRange(filter, today)}
          onPress={onPressDates}
        />
        {sites.length > 1 && (
          <PickerChip
            icon="business-outline"
            label="Site"
            value={options.find((option) => option.value === value)?.label}
            onPress={siteSheet.open}
          />
        )}
      </ChipRow>
      <OptionSheet
        {...siteSheet.props}
        title="Choose a site"
        options={options}
        value={value}
        onSelect={(siteId) => onSelectSite(siteId === ALL_SITES_OPTION.value ? undefined : siteId)}
      />
    </>
  );
}
