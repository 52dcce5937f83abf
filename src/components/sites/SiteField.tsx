import { SelectField, type PickerAppearance } from '@/components/shared';
import { useSiteNames } from '@/hooks/use-sites';

interface SiteFieldProps extends Partial<PickerAppearance> {
  name: string;
  onChange?: (siteId: string | null) => void;
}

/** Picks one of the user's sites. The field's value is its ID. */
export function SiteField(props: SiteFieldProps) {
  const options = Array.from(useSiteNames(), ([value, label]) => ({ value, label }));
  return (
    <SelectField
      label="Site"
      placeholder="Choose a site"
      emptyMessage="An administrator adds sites under More, Sites."
      options={options}
      {...props}
    />
  );
}
