import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { assignCards, listPresentedCards, previewCardRange } from '@/api/registration';
import type { PersonSummary } from '@/api/schema.gen';
import { useRuntime } from '@/runtime/context';
import { useDeviceServices } from '@/services/context';
import { createReaderSession } from '@/store/reader-session';

import { useApiQuery } from './use-api-query';
import { useOnlineWrite } from './use-write';

const POLL_INTERVAL_MS = 1_000;

export interface ReaderConnection {
  doorId: string;
  /** The server's time when registration started. Earlier reads don't count. */
  since: string;
}

export const usePreviewCardRange = () => useOnlineWrite([], previewCardRange);

export const useAssignCards = () => useOnlineWrite(['people'], assignCards);

export function useConnectReader() {
  const { api } = useRuntime();
  return async (doorId: string): Promise<ReaderConnection> => {
    const { checkedAt } = await api.send(listPresentedCards(doorId));
    return { doorId, since: checkedAt };
  };
}

/** Registers the cards that are presented at a reader to `people`, while the screen is open. */
export function useReaderSession(people: PersonSummary[], { doorId, since }: ReaderConnection) {
  const { api } = useRuntime();
  const { haptics } = useDeviceServices();
  const [{ store, receiveCards, skipPerson, undoLastEntry }] = useState(() =>
    createReaderSession(people, api, haptics),
  );
  const query = useApiQuery('doorEvents', listPresentedCards(doorId, since), {
    persistence: 'never',
    refetchIntervalMs: POLL_INTERVAL_MS,
  });
  const cards = query.data?.items;

  useEffect(() => {
    if (cards) void receiveCards(cards);
  }, [cards, receiveCards]);

  return { ...useStore(store), skipPerson, undoLastEntry, readerError: query.error };
}
