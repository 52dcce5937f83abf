import type { FailedDelivery } from '@/api/schema.gen';
import { FailedDeliveryRow } from '@/components/notifications/FailedDeliveryRow';
import { MissingChannelsBanner } from '@/components/notifications/MissingChannelsBanner';
import { PagedList, Screen, ScreenHeader, showErrorToast, showToast } from '@/components/shared';
import { useFailedDeliveries, useRetryDelivery } from '@/hooks/use-notifications';
import { useNow } from '@/hooks/use-now';

export function FailedDeliveriesScreen() {
  const query = useFailedDeliveries();
  const retryDelivery = useRetryDelivery();
  const nowMs = useNow();

  const sendAgain = async ({ id }: FailedDelivery) => {
    try {
      await retryDelivery.submit(id);
      showToast({ tone: 'info', icon: 'refresh', title: 'Sending again' });
    } catch (error) {
      showErrorToast(error);
    }
  };

  return (
    <Screen header={<ScreenHeader title="Failed deliveries" />}>
      <MissingChannelsBanner />
      <PagedList
        query={query}
        renderItem={(delivery) => (
          <FailedDeliveryRow delivery={delivery} nowMs={nowMs} onRetry={sendAgain} />
        )}
        empty={{
          illustration: 'alarms',
          title: 'No failed deliveries',
          message: "An e-mail, SMS or push that doesn't go out is listed here for 30 days.",
        }}
      />
    </Screen>
  );
}
