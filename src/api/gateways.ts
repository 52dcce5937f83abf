import { buildRequest, type QueryOf } from './request';
import type { GatewayInput, GatewayUpdate } from './schema.gen';

export const listGateways = (query: QueryOf<'/gateways'> = {}) =>
  buildRequest('get', '/gateways', { query });

export const getGateway = (id: string) =>
  buildRequest('get', '/gateways/{id}', { pathParams: { id } });

export const createGateway = (body: GatewayInput) => buildRequest('post', '/gateways', { body });

export const updateGateway = (id: string, body: GatewayUpdate) =>
  buildRequest('put', '/gateways/{id}', { pathParams: { id }, body });

export const rotateGatewayKey = (id: string) =>
  buildRequest('post', '/gateways/{id}/rotate-key', { pathParams: { id } });

export const revokeGateway = (id: string) =>
  buildRequest('post', '/gateways/{id}/revoke', { pathParams: { id } });
