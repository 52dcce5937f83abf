import { useState } from 'react';

import { ApiError, getErrorMessage } from '@/api/api-error';
import type { Visitor, VisitorScreening } from '@/api/schema.gen';
import { showToast } from '@/components/shared';
import { usePendingAction } from '@/hooks/use-pending-action';
import {
  useCheckInVisitor,
  useLookUpVisitor,
  useScreenVisitor,
  useSetVisitorPhoto,
} from '@/hooks/use-visitor-writes';
import { useDeviceServices } from '@/services/context';

const OFFLINE_MESSAGE =
  'Check-in needs a connection to check the blocklist. Reconnect and try again.';

const BLOCKLIST_ERROR_CODES = ['blocklistDenied', 'blocklistReview'];

type CheckInState =
  | { step: 'find' }
  | { step: 'stopped'; screening: VisitorScreening }
  | { step: 'alreadyOnSite' | 'photo' | 'confirm' | 'badge'; visitor: Visitor };

export type CheckInFlow = ReturnType<typeof useCheckInFlow>;

/** The steps of one check-in. `siteId` is where the phone is. */
export function useCheckInFlow(siteId: string | undefined) {
  const { camera, haptics } = useDeviceServices();
  const lookUpVisitor = useLookUpVisitor();
  const screenVisitor = useScreenVisitor();
  const setVisitorPhoto = useSetVisitorPhoto();
  const checkInVisitor = useCheckInVisitor();
  const [state, setState] = useState<CheckInState>({ step: 'find' });
  const [overrideNote, setOverrideNote] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function showStep(nextState: CheckInState) {
    setErrorMessage(undefined);
    setState(nextState);
  }

  const transition = usePendingAction(async (getNextState: () => Promise<CheckInState>) => {
    setErrorMessage(undefined);
    try {
      const nextState = await getNextState();
      if (nextState === state) return;
      haptics.playFeedback(nextState.step === 'stopped' ? 'error' : 'success');
      setState(nextState);
    } catch (error) {
      haptics.playFeedback('warning');
      const isOffline = error instanceof ApiError && error.isNetworkError;
      setErrorMessage(isOffline ? OFFLINE_MESSAGE : getErrorMessage(error));
    }
  });

  async function getStateAfterScreening(visitor: Visitor): Promise<CheckInState> {
    if (visitor.state === 'onSite') return { step: 'alreadyOnSite', visitor };
    const needsPhoto = !visitor.photoUrl && (await camera.getPermission()) !== 'denied';
    return { step: needsPhoto ? 'photo' : 'confirm', visitor };
  }

  async function runScreening(visitorId: string): Promise<CheckInState> {
    setOverrideNote(undefined);
    const screening = await screenVisitor.submit(visitorId, siteId);
    if (screening.outcome !== 'clear') return { step: 'stopped', screening };
    return getStateAfterScreening(screening.visitor);
  }

  async function attachPhoto(visitor: Visitor): Promise<CheckInState> {
    const photo = await camera.capturePhoto();
    if (photo.status === 'cancelled') return state;
    if (photo.status === 'unavailable') {
      showToast({ tone: 'info', title: "The camera couldn't take a photo" });
    }
    if (photo.status !== 'captured') return { step: 'confirm', visitor };
    return { step: 'confirm', visitor: await setVisitorPhoto.submit(visitor.id, photo.file) };
  }

  async function submitCheckIn({ id }: Visitor): Promise<CheckInState> {
    try {
      const visitor = await checkInVisitor.submit(id, { idConfirmed: true, overrideNote, siteId });
      return { step: 'badge', visitor };
    } catch (error) {
      // The blocklist or the visit has changed since the first step.
      if (error instanceof ApiError && BLOCKLIST_ERROR_CODES.includes(error.code))
        return runScreening(id);
      throw error;
    }
  }

  return {
    state,
    errorMessage,
    isBusy: transition.isPending,
    showStep,
    restart: () => showStep({ step: 'find' }),
    // The override sheet also closes after a successful override, which must keep its next step.
    dismissStop: () =>
      setState((current) => (current.step === 'stopped' ? { step: 'find' } : current)),
    selectVisitor: (visitorId: string) => transition.submit(() => runScreening(visitorId)),
    scanPass: (code: string) =>
      transition.submit(async () => runScreening((await lookUpVisitor.submit(code)).id)),
    takePhoto: (visitor: Visitor) => transition.submit(() => attachPhoto(visitor)),
    confirmId: (visitor: Visitor) => transition.submit(() => submitCheckIn(visitor)),
    async overrideStop(visitor: Visitor, note: string) {
      setOverrideNote(note);
      showStep(await getStateAfterScreening(visitor));
    },
  };
}
