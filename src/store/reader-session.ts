import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { getErrorMessage } from '@/api/api-error';
import { changeCredentialStatus, enrolCredential } from '@/api/credentials';
import type { ApiClient } from '@/api/request';
import type { PersonSummary, PresentedCard } from '@/api/schema.gen';
import type { HapticsService } from '@/services/types';

export interface RegistrationEntry {
  person: PersonSummary;
  /** Undefined when the person was skipped. */
  card?: { credentialId: string; cardNumber: string };
}

interface ReaderSessionState {
  /** One for each person who has been dealt with, in order. */
  entries: RegistrationEntry[];
  failure?: { title: string; message: string };
  pendingCount: number;
}

/** Gives each presented card to the next of `people`. Its actions run one at a time, in order. */
export function createReaderSession(
  people: PersonSummary[],
  api: ApiClient,
  haptics: HapticsService,
) {
  const store = createStore<ReaderSessionState>(() => ({ entries: [], pendingCount: 0 }));
  const seenEventIds = new Set<string>();
  let lastTask = Promise.resolve();
  let failureCount = 0;
  /** Lets a card be presented again after a lost response, and get the first result. */
  let unconfirmed: { personId: string; cardNumber: string; idempotencyKey: string } | undefined;

  function enqueueChange(
    failureTitle: string,
    changeEntries: (entries: RegistrationEntry[]) => Promise<RegistrationEntry[]>,
  ) {
    const earlierFailureCount = failureCount;
    store.setState(({ pendingCount }) => ({ pendingCount: pendingCount + 1 }));
    lastTask = lastTask.then(async () => {
      try {
        // What was queued behind a failure was meant for a later person, so it is dropped.
        if (failureCount === earlierFailureCount) {
          const entries = await changeEntries(store.getState().entries);
          store.setState({ entries, failure: undefined });
        }
      } catch (error) {
        failureCount += 1;
        haptics.playFeedback('error');
        store.setState({ failure: { title: failureTitle, message: getErrorMessage(error) } });
      }
      store.setState(({ pendingCount }) => ({ pendingCount: pendingCount - 1 }));
    });
    return lastTask;
  }

  async function enrolCard(personId: string, cardNumber: string) {
    if (unconfirmed?.personId !== personId || unconfirmed.cardNumber !== cardNumber) {
      unconfirmed = { personId, cardNumber, idempotencyKey: randomUUID() };
    }
    const request = enrolCredential(personId, { kind: 'card', value: cardNumber });
    const credential = await api.send({ ...request, idempotencyKey: unconfirmed.idempotencyKey });
    unconfirmed = undefined;
    return credential;
  }

  const assignCard = (cardNumber: string) =>
    enqueueChange(`Couldn't register card ${cardNumber}`, async (entries) => {
      const person = people[entries.length];
      // A reader reports a card again for as long as it is held there.
      const isRepeatedRead = entries.at(-1)?.card?.cardNumber === cardNumber;
      if (!person || isRepeatedRead) return entries;
      const { id } = await enrolCard(person.id, cardNumber);
      haptics.playFeedback('success');
      return [...entries, { person, card: { credentialId: id, cardNumber } }];
    });

  return {
    store,

    /** Ignores the reads that an earlier call included. */
    receiveCards(cards: PresentedCard[]) {
      for (const { eventId, cardNumber } of cards) {
        if (!seenEventIds.has(eventId)) void assignCard(cardNumber);
        seenEventIds.add(eventId);
      }
      return lastTask;
    },

    skipPerson: () =>
      enqueueChange("Couldn't skip", async (entries) => {
        const person = people[entries.length];
        return person ? [...entries, { person }] : entries;
      }),

    undoLastEntry: () =>
      enqueueChange("Couldn't undo", async (entries) => {
        const card = entries.at(-1)?.card;
        if (card) await api.send(changeCredentialStatus(card.credentialId, 'revoke'));
        return entries.slice(0, -1);
      }),
  };
}
