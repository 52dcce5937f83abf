import type { LocalFile } from '@/services/types';

import { buildRequest, type ApiRequest, type QueryOf } from './request';
import type { VisitorCheckInInput, VisitorInput, VisitorPolicy } from './schema.gen';

export type VisitorFilter = QueryOf<'/visitors'>;

export const listVisitors = (query: VisitorFilter) => buildRequest('get', '/visitors', { query });

export const getVisitorCounts = (siteId: string | undefined) =>
  buildRequest('get', '/visitor-counts', { query: { siteId } });

export const getVisitor = (id: string) =>
  buildRequest('get', '/visitors/{id}', { pathParams: { id } });

export const getVisitActivity = (id: string) =>
  buildRequest('get', '/visitors/{id}/activity', { pathParams: { id } });

export const lookUpVisitor = (badgeCode: string) =>
  buildRequest('post', '/visitor-lookups', { body: { badgeCode } });

export const createVisitor = (body: VisitorInput) => buildRequest('post', '/visitors', { body });

export const updateVisitor = (id: string, body: VisitorInput) =>
  buildRequest('put', '/visitors/{id}', { pathParams: { id }, body });

export const cancelVisitor = (id: string) =>
  buildRequest('post', '/visitors/{id}/cancel', { pathParams: { id } });

export const screenVisitor = (id: string, siteId: string | undefined) =>
  buildRequest('post', '/visitors/{id}/screen', { pathParams: { id }, body: { siteId } });

export const checkInVisitor = (id: string, body: VisitorCheckInInput) =>
  buildRequest('post', '/visitors/{id}/check-in', { pathParams: { id }, body });

export const denyVisitor = (id: string) =>
  buildRequest('post', '/visitors/{id}/deny', { pathParams: { id } });

export const checkOutVisitor = (id: string, at: string | undefined) =>
  buildRequest('post', '/visitors/{id}/check-out', { pathParams: { id }, body: { at } });

export const setVisitorPhoto = (id: string, file: LocalFile) =>
  buildRequest('put', '/visitors/{id}/photo', { pathParams: { id }, form: { file } });

export const getVisitorPhoto = (photoUrl: string): ApiRequest => ({
  method: 'get',
  path: photoUrl,
});

export const getVisitorInlinePhoto = (id: string) =>
  buildRequest('get', '/visitors/{id}/inline-photo', { pathParams: { id } });

export const getVisitorPolicy = () => buildRequest('get', '/visitor-policy');

export const updateVisitorPolicy = (body: VisitorPolicy) =>
  buildRequest('put', '/visitor-policy', { body });
