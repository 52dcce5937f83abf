import { useEffect, useEffectEvent } from 'react';

import { BadgeStep } from '@/components/check-in/BadgeStep';
import { ConfirmStep } from '@/components/check-in/ConfirmStep';
import { FindStep } from '@/components/check-in/FindStep';
import { PhotoStep } from '@/components/check-in/PhotoStep';
import { useCheckInFlow } from '@/components/check-in/use-check-in-flow';
import { useNearestSite } from '@/hooks/use-nearest-site';
import { useStepBack } from '@/hooks/use-step-back';
import { hasBadgeCode } from '@/lib/visitor-text';
import type { ScreenProps } from '@/navigation/types';

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>) {
  const visitorId = route.params?.visitorId;
  const nearestSite = useNearestSite();
  const flow = useCheckInFlow(nearestSite.site?.id);
  const { state } = flow;
  useStepBack(state.step === 'photo' || state.step === 'confirm', flow.restart);

  const selectVisitor = useEffectEvent(flow.selectVisitor);
  useEffect(() => {
    if (visitorId) void selectVisitor(visitorId);
  }, [visitorId]);

  if (state.step === 'photo') return <PhotoStep flow={flow} visitor={state.visitor} />;
  if (state.step === 'confirm')
    return <ConfirmStep flow={flow} visitor={state.visitor} nearestSite={nearestSite} />;
  if (state.step === 'badge' && hasBadgeCode(state.visitor))
    return <BadgeStep visitor={state.visitor} onNext={flow.restart} />;
  return <FindStep flow={flow} nearestSite={nearestSite} />;
}
