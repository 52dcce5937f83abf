import type { Write } from '@/store/write-queue';

/** Identifies the record version that an edit is based on. Other writes have none. */
export function getVersionKey({ entityId, request }: Write): string | undefined {
  const version = request.body?.version;
  return typeof version === 'number' ? `${entityId}@${version}` : undefined;
}

/** Bases an edit on the next version. The server adds 1 to a record's version for each edit. */
export function incrementVersion<Response>(edit: Write<Response>): Write<Response> {
  const { body } = edit.request;
  return {
    ...edit,
    request: { ...edit.request, body: { ...body, version: Number(body?.version) + 1 } },
  };
}
