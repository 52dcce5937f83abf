import { buildRequest, type QueryOf } from './request';

export const listAttendanceDays = (query: QueryOf<'/attendance-days'>) =>
  buildRequest('get', '/attendance-days', { query });

export const getAttendanceTotals = (query: QueryOf<'/attendance-totals'>) =>
  buildRequest('get', '/attendance-totals', { query });

export const getAttendanceDay = (personId: string, date: string) =>
  buildRequest('get', '/people/{id}/attendance-days/{date}', {
    pathParams: { id: personId, date },
  });
