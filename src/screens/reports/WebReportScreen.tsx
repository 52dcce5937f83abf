import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ExportProgress } from '@/components/reports/ExportProgress';
import { ReportSkeleton } from '@/components/reports/ReportOverview';
import { Box, EmptyState, ErrorState, Screen, ScreenHeader } from '@/components/shared';
import { useReportExport } from '@/hooks/use-reports';
import { useWebReportUrl } from '@/hooks/use-web-report-url';
import { parseWebReportLink } from '@/lib/web-report-links';
import type { ScreenProps } from '@/navigation/types';
import { useDeviceServices } from '@/services/context';

const PAGE_FAILURES = {
  failed: { title: "Couldn't load the page", message: 'Check your connection and try again.' },
  expired: { title: 'This page has expired', message: 'Reload it to carry on.' },
};

export function WebReportScreen({ route, navigation }: ScreenProps<'WebReport'>) {
  const { WebView } = useDeviceServices();
  const { url, error, renewUrl } = useWebReportUrl(route.params);
  const { startExport, cancelExport, progress } = useReportExport();
  const [isLoaded, setIsLoaded] = useState(false);
  const [failure, setFailure] = useState<keyof typeof PAGE_FAILURES>();
  const insets = useSafeAreaInsets();

  const reloadPage = () => {
    setIsLoaded(false);
    setFailure(undefined);
    renewUrl();
  };

  const shouldLoadUrl = (nextUrl: string) => {
    const link = parseWebReportLink(nextUrl);
    if (link.type === 'export') void startExport(link.kind, link.filter);
    if (link.type === 'approvals') navigation.navigate('Approvals');
    if (link.type === 'signIn') setFailure('expired');
    return link.type === 'page';
  };

  const renderContent = () => {
    if (error) return <ErrorState error={error} onRetry={reloadPage} />;
    if (failure) {
      const action = { label: 'Reload', icon: 'refresh', onPress: reloadPage } as const;
      return <EmptyState illustration="error" {...PAGE_FAILURES[failure]} action={action} />;
    }
    return (
      <Box flex={1} marginHorizontal="bleed" style={{ marginBottom: progress ? 0 : insets.bottom }}>
        {url && (
          <WebView
            uri={url}
            accessibilityLabel="Web report"
            onLoad={() => setIsLoaded(true)}
            onError={() => setFailure('failed')}
            shouldLoadUrl={shouldLoadUrl}
          />
        )}
        {!isLoaded && (
          <Box
            position="absolute"
            width="100%"
            height="100%"
            paddingHorizontal="m"
            backgroundColor="background"
          >
            <ReportSkeleton />
          </Box>
        )}
      </Box>
    );
  };

  return (
    <Screen
      header={<ScreenHeader title="Web reports" />}
      footer={progress && <ExportProgress progress={progress} onCancel={cancelExport} />}
    >
      {renderContent()}
    </Screen>
  );
}
