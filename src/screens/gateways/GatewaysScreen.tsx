import { GatewayRow } from '@/components/gateways/GatewayRow';
import { IconButton, PagedList, Screen, ScreenHeader } from '@/components/shared';
import { useFirstSiteState } from '@/components/sites/use-first-site-state';
import { useGateways } from '@/hooks/use-gateways';
import { useNow } from '@/hooks/use-now';
import type { ScreenProps } from '@/navigation/types';

export function GatewaysScreen({ navigation }: ScreenProps<'Gateways'>) {
  const query = useGateways();
  const nowMs = useNow();
  const firstSiteState = useFirstSiteState('gateway');
  const addGateway = () => navigation.navigate('GatewayEditor');

  return (
    <Screen
      header={
        <ScreenHeader
          title="Gateways"
          actions={
            !firstSiteState && <IconButton icon="add" label="Add gateway" onPress={addGateway} />
          }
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
        empty={
          firstSiteState ?? {
            illustration: 'devices',
            title: 'No gateways yet',
            message: "A gateway is the program that connects a site's readers to Lintel.",
            action: { label: 'Add a gateway', onPress: addGateway },
          }
        }
      />
    </Screen>
  );
}
