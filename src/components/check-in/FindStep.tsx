import { useNavigation } from '@react-navigation/native';

import { Button, Screen, TextLink, type EmptyStateProps } from '@/components/shared';
import { SiteTag } from '@/components/site-selector/SiteTag';
import { CheckOutSheet } from '@/components/visitors/CheckOutSheet';
import { VisitorFinder } from '@/components/visitors/VisitorFinder';
import type { NearestSite } from '@/hooks/use-nearest-site';

import { BlocklistStop } from './BlocklistStop';
import { CheckInHeader } from './CheckInHeader';
import type { CheckInFlow } from './use-check-in-flow';

export function FindStep({ flow, nearestSite }: { flow: CheckInFlow; nearestSite: NearestSite }) {
  const navigation = useNavigation();
  const { state } = flow;

  const registerWalkIn = (fullName?: string) =>
    navigation.navigate('VisitorForm', { kind: 'walkIn', fullName });

  const getEmptyState = (search: string): EmptyStateProps => ({
    illustration: search ? 'noMatches' : 'visitors',
    title: search ? 'Nobody by that name is expected' : 'Nobody is expected',
    action: { label: 'Register a walk-in', onPress: () => registerWalkIn(search) },
  });

  return (
    <Screen
      header={
        <CheckInHeader
          stepNumber={1}
          errorMessage={flow.errorMessage}
          actions={<TextLink label="Walk-in" onPress={registerWalkIn} />}
        />
      }
    >
      <SiteTag {...nearestSite} />
      <VisitorFinder
        view="arriving"
        siteId={nearestSite.site?.id}
        isBusy={flow.isBusy}
        isPaused={state.step !== 'find'}
        getEmptyState={getEmptyState}
        onScan={flow.scanPass}
        onSelect={({ id }) => flow.selectVisitor(id)}
      />
      {state.step === 'stopped' && (
        <BlocklistStop
          screening={state.screening}
          onOverride={(note) => flow.overrideStop(state.screening.visitor, note)}
          onClose={flow.dismissStop}
        />
      )}
      {state.step === 'alreadyOnSite' && (
        <CheckOutSheet visitor={state.visitor} onClose={flow.restart}>
          <Button
            variant="ghost"
            size="small"
            icon="id-card-outline"
            label="Show their badge instead"
            onPress={() => flow.showStep({ ...state, step: 'badge' })}
          />
        </CheckOutSheet>
      )}
    </Screen>
  );
}
