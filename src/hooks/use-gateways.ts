import {
  createGateway,
  getGateway,
  listGateways,
  revokeGateway,
  rotateGatewayKey,
  updateGateway,
} from '@/api/gateways';
import type { Gateway, GatewayUpdate } from '@/api/schema.gen';

import { useApiQuery, usePagedQuery } from './use-api-query';
import { useItemsWithQueuedRows, useQueryWithQueuedRow } from './use-pending-writes';
import { useOnlineWrite, useQueuedWrite } from './use-write';

// A gateway that stops sending heartbeats causes no live update.
const STATUS_POLL_INTERVAL_MS = 30_000;

export function useGateways() {
  const query = usePagedQuery('gateways', listGateways(), {
    refetchIntervalMs: STATUS_POLL_INTERVAL_MS,
  });
  return { ...query, items: useItemsWithQueuedRows('Gateway', query.items) };
}

export function useGateway(gatewayId: string) {
  const query = useApiQuery('gateways', getGateway(gatewayId), {
    placeholderRowId: gatewayId,
    refetchIntervalMs: STATUS_POLL_INTERVAL_MS,
  });
  return useQueryWithQueuedRow('Gateway', gatewayId, query);
}

export const useCreateGateway = () => useOnlineWrite(['gateways'], createGateway);

export const useRotateGatewayKey = () => useOnlineWrite(['gateways'], rotateGatewayKey);

export const useRenameGateway = () =>
  useQueuedWrite((gateway: Gateway, input: GatewayUpdate) => ({
    request: updateGateway(gateway.id, input),
    topics: ['gateways'],
    label: `Rename ${gateway.name}`,
    entityId: gateway.id,
    row: { type: 'Gateway', data: { ...gateway, ...input } },
  }));

export const useRevokeGateway = () =>
  useQueuedWrite((gateway: Gateway) => ({
    request: revokeGateway(gateway.id),
    topics: ['gateways'],
    label: `Revoke ${gateway.name}`,
    entityId: gateway.id,
    tagLabel: 'Revoke queued',
    queuedWarning: 'The key still works until then.',
  }));
