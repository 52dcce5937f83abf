import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { DeviceCondition } from '@/api/schema.gen';
import { DEVICE_CONDITIONS } from '@/components/devices/device-health-text';
import { DeviceHealthRow } from '@/components/devices/DeviceHealthRow';
import { DeviceHealthSheet } from '@/components/devices/DeviceHealthSheet';
import { PagedList, Screen, ScreenHeader, StatRow, StatTile, useSheet } from '@/components/shared';
import { SiteButton } from '@/components/site-selector/SiteButton';
import { useFirstSiteState } from '@/components/sites/use-first-site-state';
import { useDeviceHealthList } from '@/hooks/use-devices';
import { useNow } from '@/hooks/use-now';
import { useSelectedSite } from '@/hooks/use-selected-site';
import { useUserSites } from '@/hooks/use-session';
import { useCanOpenRoute } from '@/navigation/route-access';

const CONDITIONS: DeviceCondition[] = ['healthy', 'warning', 'offline'];

export function DeviceHealthScreen() {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const site = useSelectedSite();
  const hasSeveralSites = useUserSites().length > 1;
  const firstSiteState = useFirstSiteState('device');
  const nowMs = useNow();
  const [selectedCondition, setSelectedCondition] = useState<DeviceCondition>();
  const [selectedDoorId, setSelectedDoorId] = useState<string>();
  const sheet = useSheet();
  const query = useDeviceHealthList(site?.id, selectedCondition);
  const { firstPage, items } = query;
  const selectedDevice = items.find(({ doorId }) => doorId === selectedDoorId);
  const isFiltered = selectedCondition !== undefined;

  const openDevice = (doorId: string) => {
    setSelectedDoorId(doorId);
    sheet.open();
  };

  const conditionTiles = firstPage && (items.length > 0 || isFiltered) && (
    <StatRow>
      {CONDITIONS.map((condition) => (
        <StatTile
          key={condition}
          {...DEVICE_CONDITIONS[condition]}
          value={firstPage[`${condition}Count`]}
          isSelected={condition === selectedCondition}
          onPress={() =>
            setSelectedCondition(condition === selectedCondition ? undefined : condition)
          }
        />
      ))}
    </StatRow>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Device health"
          subtitle={hasSeveralSites ? site?.name : undefined}
          actions={<SiteButton />}
        />
      }
    >
      <PagedList
        query={query}
        header={conditionTiles}
        getKey={({ doorId }) => doorId}
        renderItem={(device) => (
          <DeviceHealthRow
            device={device}
            nowMs={nowMs}
            onPress={() => openDevice(device.doorId)}
          />
        )}
        empty={
          firstSiteState ?? {
            illustration: 'devices',
            title: 'No devices yet',
            message: "Each door's reader or terminal appears here once the door is added.",
            action: canOpenRoute('DoorEditor')
              ? { label: 'Add a door', onPress: () => navigation.navigate('DoorEditor') }
              : undefined,
          }
        }
        isFiltered={isFiltered}
        onClearFilters={() => setSelectedCondition(undefined)}
      />
      {selectedDevice && (
        <DeviceHealthSheet {...sheet.props} device={selectedDevice} nowMs={nowMs} />
      )}
    </Screen>
  );
}
