import { useFormikContext } from 'formik';

import { Box, NumberField, Section, SegmentedField, SwitchField } from '@/components/shared';

import { ANTI_PASSBACK_MODES } from './anti-passback';
import { supportsAntiPassback, supportsInterlock, type DoorValues } from './door-form';
import { InterlockField } from './InterlockField';

/** The door editor's fields for alarms, presence, anti-passback and interlock. */
export function DoorRuleFields({ doorId }: { doorId: string }) {
  const { values } = useFormikContext<DoorValues>();
  return (
    <Section title="Rules">
      <Box gap="m">
        <SwitchField
          name="isPerimeter"
          label="Perimeter door"
          description="A way in or out of the site. Swipes here count for attendance and roll call."
        />
        {supportsAntiPassback(values) && (
          <SegmentedField
            name="antiPassback"
            label="Anti-passback"
            options={Object.values(ANTI_PASSBACK_MODES)}
            hint={ANTI_PASSBACK_MODES[values.antiPassback].explanation}
          />
        )}
        <NumberField
          name="heldOpenSec"
          label="Held-open alarm after"
          unit="seconds"
          hint="From 5 to 600."
          maxLength={4}
        />
        {supportsInterlock(values) && (
          <InterlockField name="interlockGroup" doorId={doorId} siteId={values.siteId} />
        )}
      </Box>
    </Section>
  );
}
