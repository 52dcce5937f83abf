import { GatewayRow } from '@/components/gateways/GatewayRow';
import { IconButton, PagedList, Screen, ScreenHeader } from '@/components/shared';
import { useGateways } from '@/hooks/use-gateways';
import { useNow } from '@/hooks/use-now';
import { useSiteNames } from '@/hooks/use-sites';
import type { ScreenProps } from '@/navigation/types';

export function GatewaysScreen({ navigation }: ScreenProps<'Gateways'>) {
  const query = useGateways();
  const nowMs = useNow();
  const hasSite = useSiteNames().size > 0;
  const addGateway = () => navigation.navigate('GatewayEditor');

  return (
    <Screen
      header={
        <ScreenHeader
          title="Gateways"
          actions={hasSite && <IconButton icon="add" label="Add gateway" onPress={addGateway} />}
        />
      }
    >
      <PagedList
        query={query}
        items={query.items}
        renderItem={(gateway) => (
          <GatewayRow
            gateway={gateway}
            nowMs={nowMs}
            onPress={() => navigation.navigate('GatewayEditor', { gatewayId: gateway.id })}
          />
        )}
        empty={{
          illustration: 'devices',
          title: 'No gateways yet',
          message: "A gateway connects a site's readers to Lintel.",
          action: hasSite
            ? { label: 'Add a gateway', onPress: addGateway }
            : { label: 'Add a site first', onPress: () => navigation.navigate('SiteEditor') },
        }}
      />
    </Screen>
  );
}
