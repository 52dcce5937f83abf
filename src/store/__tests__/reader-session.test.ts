import { createNetworkError } from '@/api/api-error';

import { createReaderSession } from '../reader-session';

const PEOPLE = ['ade', 'mei'].map((id) => ({ id, fullName: id, employeeCode: id }));

function createSession() {
  const send = jest.fn().mockImplementation(async ({ body }) => ({ id: `card-${body?.value}` }));
  const session = createReaderSession(PEOPLE, { send }, { playFeedback: jest.fn() });
  let eventCount = 0;
  return {
    ...session,
    send,
    presentCards: (...cardNumbers: string[]) =>
      session.receiveCards(
        cardNumbers.map((cardNumber) => ({ eventId: String(++eventCount), cardNumber })),
      ),
    listEntries: () =>
      session.store.getState().entries.map(({ person, card }) => [person.id, card?.cardNumber]),
  };
}

test('cards that arrive together go to people in order', async () => {
  const session = createSession();

  await session.presentCards('501', '502', '503');

  expect(session.listEntries()).toEqual([
    ['ade', '501'],
    ['mei', '502'],
  ]);
});

test('a card that is held at the reader is registered once', async () => {
  const session = createSession();

  await session.presentCards('501', '501');

  expect(session.send).toHaveBeenCalledTimes(1);
});

test('an undone card is not registered again by the next poll', async () => {
  const session = createSession();
  const cards = [{ eventId: 'event-1', cardNumber: '501' }];
  await session.receiveCards(cards);
  await session.undoLastEntry();

  await session.receiveCards(cards);

  expect(session.listEntries()).toEqual([]);
});

test('a failed undo keeps the entry', async () => {
  const session = createSession();
  await session.presentCards('501');
  session.send.mockRejectedValueOnce(createNetworkError());

  await session.undoLastEntry();

  expect(session.listEntries()).toEqual([['ade', '501']]);
  expect(session.store.getState().failure?.title).toBe("Couldn't undo");
});

test('a card presented again after a lost response repeats its request', async () => {
  const session = createSession();
  session.send.mockRejectedValueOnce(createNetworkError());
  await session.presentCards('501');

  await session.presentCards('501');

  const [[firstRequest], [secondRequest]] = session.send.mock.calls;
  expect(firstRequest.idempotencyKey).toBeDefined();
  expect(secondRequest).toEqual(firstRequest);
});

test('cards queued behind a failed one do not move up to the wrong person', async () => {
  const session = createSession();
  session.send.mockRejectedValueOnce(createNetworkError());

  await session.presentCards('501', '502');

  expect(session.listEntries()).toEqual([]);
  expect(session.store.getState().failure?.title).toContain('501');
});
