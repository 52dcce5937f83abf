import type { Visitor } from '@/api/schema.gen';

import type { ApiCaller } from './api-caller';

/** Pre-registers Lena Fischer for the current time, with `host` as the host. */
export async function inviteVisitor(
  host: ApiCaller,
  fields: object = {},
): Promise<Required<Visitor>> {
  const { organisation } = await host.get('/me');
  return host.post('/visitors', {
    fullName: 'Lena Fischer',
    company: 'Nordlicht',
    purpose: 'Design review',
    expectedAt: organisation.currentTime,
    ...fields,
  });
}
