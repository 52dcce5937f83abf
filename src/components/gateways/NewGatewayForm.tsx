import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Banner, FormScreen, Text, TextField } from '@/components/shared';
import { SiteField } from '@/components/sites/SiteField';
import { useIsOnline } from '@/hooks/use-connection';
import { useCreateGateway } from '@/hooks/use-gateways';
import { useDefaultSiteId } from '@/hooks/use-sites';

import { newGatewaySchema } from './gateway-form';
import { GatewayKeySheet } from './GatewayKeySheet';

/** The whole screen that adds a gateway and then shows its key. */
export function NewGatewayForm() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const siteId = useDefaultSiteId() ?? '';
  const createGateway = useCreateGateway();
  const [gatewayKey, setGatewayKey] = useState<string>();

  const closeScreen = () => {
    setGatewayKey(undefined);
    navigation.goBack();
  };

  return (
    <FormScreen
      title="New gateway"
      submitLabel="Add gateway"
      initialValues={{ name: '', siteId }}
      validationSchema={newGatewaySchema}
      onSubmit={async (values) => setGatewayKey((await createGateway.submit(values)).gatewayKey)}
    >
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          title="You're offline"
          message="Adding a gateway needs a connection, because the server issues its key."
        />
      )}
      <Text variant="paragraph" marginHorizontal="xxs">
        A gateway is a small program at your site that connects its readers to Lintel. Add one here
        to get its key.
      </Text>
      <TextField name="name" label="Name" placeholder="Server room computer" maxLength={120} />
      <SiteField name="siteId" hint="The key works only for this site's doors." />
      {gatewayKey && <GatewayKeySheet gatewayKey={gatewayKey} onClose={closeScreen} />}
    </FormScreen>
  );
}
