import { Banner, DateField, useFormField } from '@/components/shared';
import { useSiteToday } from '@/hooks/use-selected-site';
import { addDaysToDate } from '@/lib/site-time';

const MAX_DISTANCE_DAYS = 365;

/** The `effectiveFrom` field of a dated change, with a warning when it reaches into the past. */
export function EffectiveDateField({ hint }: { hint: string }) {
  const today = useSiteToday();
  const { value } = useFormField<string>('effectiveFrom');
  return (
    <>
      <DateField
        name="effectiveFrom"
        label="Applies from"
        hint={hint}
        minimumDate={addDaysToDate(today, -MAX_DISTANCE_DAYS)}
        maximumDate={addDaysToDate(today, MAX_DISTANCE_DAYS)}
      />
      {value < today && (
        <Banner
          tone="accent"
          title="This changes past days"
          message="They are worked out again, and overtime that changes needs a new approval."
        />
      )}
    </>
  );
}
