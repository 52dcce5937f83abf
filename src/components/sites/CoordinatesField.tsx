import { TextField, useFormField } from '@/components/shared';
import { describeCoordinates, parseCoordinates } from '@/lib/coordinates';

import { COORDINATES_HELP } from './site-form';

const MAX_LINK_LENGTH = 2000;

/** Takes coordinates as text or a map link, and shows how it read them. */
export function CoordinatesField({ name }: { name: string }) {
  const coordinates = parseCoordinates(useFormField<string>(name).value);

  return (
    <TextField
      name={name}
      kind="code"
      label="Coordinates"
      placeholder="41.8868, -87.6386"
      maxLength={MAX_LINK_LENGTH}
      hint={
        coordinates
          ? describeCoordinates(coordinates)
          : `${COORDINATES_HELP} They let the app suggest the nearest site.`
      }
    />
  );
}
