import { GATEWAY_STATUS_TAGS } from '@/components/gateways/gateway-statuses';
import { GatewayActions } from '@/components/gateways/GatewayActions';
import { NewGatewayForm } from '@/components/gateways/NewGatewayForm';
import { useWriteTag } from '@/components/offline/WriteStatusTag';
import {
  Banner,
  DetailList,
  Hero,
  QueryContent,
  ScreenHeader,
  ScrollScreen,
} from '@/components/shared';
import { useGateway } from '@/hooks/use-gateways';
import { useNow } from '@/hooks/use-now';
import { formatDateWithYear, formatDayAndTime } from '@/lib/format-time';
import type { ScreenProps } from '@/navigation/types';

export function GatewayEditorScreen({ route }: ScreenProps<'GatewayEditor'>) {
  const gatewayId = route.params?.gatewayId;
  return gatewayId ? <GatewayDetail gatewayId={gatewayId} /> : <NewGatewayForm />;
}

function GatewayDetail({ gatewayId }: { gatewayId: string }) {
  const query = useGateway(gatewayId);
  const writeTag = useWriteTag(gatewayId);
  const nowMs = useNow();

  return (
    <ScrollScreen header={<ScreenHeader title="Gateway" />} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {(gateway) => {
          const { status, lastSeenAt, revokedAt } = gateway;
          const statusTag = GATEWAY_STATUS_TAGS[status];
          return (
            <>
              <Hero
                icon="hardware-chip"
                tone={statusTag.tone}
                title={gateway.name}
                tags={writeTag ? [statusTag, writeTag] : [statusTag]}
              />
              {status === 'neverSeen' && (
                <Banner
                  title="It hasn't connected yet"
                  message="Start lintel-gateway at the site with this gateway's key. If the key is lost, rotate it."
                />
              )}
              {status === 'offline' && (
                <Banner
                  tone="danger"
                  title="No events or alarms are arriving"
                  message="Check that its computer is on and can reach the server."
                />
              )}
              <DetailList
                items={[
                  { label: 'Site', value: gateway.siteName },
                  {
                    label: 'Last seen',
                    value: lastSeenAt ? formatDayAndTime(lastSeenAt, nowMs) : 'Never',
                  },
                  { label: 'Added', value: formatDateWithYear(gateway.createdAt) },
                  { label: 'Key revoked', value: revokedAt && formatDayAndTime(revokedAt, nowMs) },
                ]}
              />
              {status !== 'revoked' && <GatewayActions gateway={gateway} />}
            </>
          );
        }}
      </QueryContent>
    </ScrollScreen>
  );
}
