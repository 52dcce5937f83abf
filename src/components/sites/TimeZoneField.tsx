import { useMemo } from 'react';

import { SelectField, useFormField } from '@/components/shared';
import { listTimeZoneOptions } from '@/lib/time-zones';

interface TimeZoneFieldProps {
  name: string;
  hint: string;
  onChange?: (timeZoneName: string | null) => void;
}

/** Picks a time zone by city, country or name. The field's value is an IANA name. */
export function TimeZoneField(props: TimeZoneFieldProps) {
  const { value } = useFormField<string>(props.name);
  const options = useMemo(() => listTimeZoneOptions(value), [value]);
  return <SelectField label="Time zone" options={options} {...props} />;
}
