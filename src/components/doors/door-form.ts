import { number, object, string } from 'yup';

import type { Door } from '@/api/schema.gen';
import { DRIVERS } from '@/components/devices/drivers';
import type { CompleteDoorInput } from '@/hooks/use-doors';

const HELD_OPEN_MESSAGE = 'Enter a whole number of seconds from 5 to 600.';

export const doorSchema = object({
  name: string().trim().required("Enter the door's name."),
  siteId: string().required('Choose a site.'),
  readerId: string().trim().required("Enter the reader's ID."),
  deviceAddress: string().when('driver', {
    is: 'api',
    otherwise: (schema) => schema.trim().required("Enter the device's IP address."),
  }),
  heldOpenSec: number()
    .required(HELD_OPEN_MESSAGE)
    .integer(HELD_OPEN_MESSAGE)
    .min(5, HELD_OPEN_MESSAGE)
    .max(600, HELD_OPEN_MESSAGE),
});

export function toDoorValues(door: Door | undefined, defaultSiteId = '') {
  return {
    name: door?.name ?? '',
    siteId: door?.siteId ?? defaultSiteId,
    driver: door?.driver ?? 'api',
    readerId: door?.readerId ?? '',
    deviceAddress: door?.deviceAddress ?? '',
    directionMode: door?.directionMode ?? 'reported',
    heldOpenSec: door?.heldOpenSec ?? 30,
    isPerimeter: door?.isPerimeter ?? true,
    antiPassback: door?.antiPassback ?? 'off',
    interlockGroup: door?.interlockGroup ?? null,
    version: door?.version,
  };
}

export type DoorValues = ReturnType<typeof toDoorValues>;

export function supportsInterlock({ driver }: DoorValues): boolean {
  return !DRIVERS[driver].isStandalone;
}

export function supportsAntiPassback({ driver, directionMode, isPerimeter }: DoorValues): boolean {
  return isPerimeter && directionMode !== 'alternate' && !DRIVERS[driver].isStandalone;
}

/** Drops the values of the fields that the form hides. */
export function toDoorInput(values: DoorValues): CompleteDoorInput {
  return {
    ...values,
    name: values.name.trim(),
    readerId: values.readerId.trim(),
    deviceAddress: values.driver === 'api' ? undefined : values.deviceAddress.trim(),
    antiPassback: supportsAntiPassback(values) ? values.antiPassback : 'off',
    interlockGroup: supportsInterlock(values) ? (values.interlockGroup ?? undefined) : undefined,
  };
}
