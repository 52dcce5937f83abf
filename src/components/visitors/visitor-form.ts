import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { mixed, object, string } from 'yup';

import type { ProfileSite, Visitor, VisitorInput } from '@/api/schema.gen';
import type { PersonChoice } from '@/components/people/person-option';
import { emailSchema } from '@/lib/email-schema';
import { formatTime } from '@/lib/format-time';
import { getDatePart } from '@/lib/site-time';

export interface VisitorFormValues {
  fullName: string;
  company: string;
  phone: string;
  email: string;
  purpose: string;
  siteId: string;
  /** Named as the server's field, so that its errors appear here. */
  hostPersonId: PersonChoice | null;
  expectedDate: string;
  expectedTime: string;
}

/** Returns the wall clock at `site` as `YYYY-MM-DDTHH:mm`. */
function readSiteClock(site: ProfileSite | undefined, epochMs: number): string {
  const offsetMs = (site?.utcOffsetMin ?? 0) * millisecondsInMinute;
  return new Date(epochMs + offsetMs).toISOString().slice(0, 16);
}

/** Returns the next full hour at `site` as `YYYY-MM-DDTHH:00`. */
export function getNextHour(site: ProfileSite | undefined, nowMs: number): string {
  return `${readSiteClock(site, nowMs + millisecondsInHour).slice(0, 13)}:00`;
}

/** `storedExpectedAt` is the time of the visit being edited, which may stay in the past. */
export function buildVisitorSchema(
  sites: ProfileSite[],
  isWalkIn: boolean,
  storedExpectedAt?: string,
) {
  function isUpcoming({ siteId, expectedDate, expectedTime }: VisitorFormValues): boolean {
    const chosenTime = `${expectedDate}T${expectedTime}`;
    const site = sites.find(({ id }) => id === siteId);
    if (isWalkIn || !site || storedExpectedAt?.startsWith(chosenTime)) return true;
    return chosenTime >= readSiteClock(site, Date.now() - millisecondsInHour);
  }

  return object({
    fullName: string().trim().required("Enter the visitor's full name."),
    email: emailSchema,
    siteId: string().required('Choose a site.'),
    hostPersonId: mixed().required('Choose who they are visiting.'),
    expectedTime: string().test('upcoming', 'That time has passed.', (_, { parent }) =>
      isUpcoming(parent),
    ),
  });
}

export function buildFormValues(
  visitor: Partial<Visitor> & Pick<Visitor, 'expectedAt'>,
): VisitorFormValues {
  const { hostPersonId, hostName = '' } = visitor;
  return {
    fullName: visitor.fullName ?? '',
    company: visitor.company ?? '',
    phone: visitor.formattedPhone ?? '',
    email: visitor.email ?? '',
    purpose: visitor.purpose ?? '',
    siteId: visitor.siteId ?? '',
    hostPersonId: hostPersonId ? { id: hostPersonId, fullName: hostName } : null,
    expectedDate: getDatePart(visitor.expectedAt),
    expectedTime: formatTime(visitor.expectedAt),
  };
}

function trimDetails(values: VisitorFormValues) {
  return {
    fullName: values.fullName.trim(),
    company: values.company.trim() || undefined,
    phone: values.phone.trim() || undefined,
    email: values.email.trim() || undefined,
    purpose: values.purpose.trim(),
    siteId: values.siteId,
    hostPersonId: values.hostPersonId?.id ?? '',
  };
}

export function toVisitorInput(values: VisitorFormValues, isWalkIn: boolean): VisitorInput {
  const { expectedDate, expectedTime } = values;
  return { ...trimDetails(values), ...(isWalkIn ? { isWalkIn } : { expectedDate, expectedTime }) };
}

/** Returns the fields that the server will store. `siteNow` supplies a walk-in's time and the UTC offset. */
export function toQueuedFields(values: VisitorFormValues, isWalkIn: boolean, siteNow: string) {
  const details = trimDetails(values);
  const expectedAt = isWalkIn
    ? siteNow
    : `${values.expectedDate}T${values.expectedTime}:00${siteNow.slice(19)}`;
  return {
    ...details,
    formattedPhone: details.phone,
    hostName: values.hostPersonId?.fullName ?? '',
    isWalkIn,
    expectedAt,
    stateAt: expectedAt,
    state: 'expected',
  } satisfies Partial<Visitor>;
}
