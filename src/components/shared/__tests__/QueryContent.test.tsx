import { screen } from '@testing-library/react-native';

import { createStatusError } from '@/api/api-error';
import { renderScreen } from '@dev/testing/render-screen';

import { QueryContent, Text } from '..';

function renderCachedDoor(error) {
  const query = {
    data: { name: 'Lobby' },
    dataUpdatedAt: 1,
    error,
    isFetching: false,
    refetch: jest.fn(),
  };
  return renderScreen(() => (
    <QueryContent query={query}>{(door) => <Text>{door.name}</Text>}</QueryContent>
  ));
}

describe('QueryContent', () => {
  it('keeps cached data when the server fails', async () => {
    await renderCachedDoor(createStatusError(500));

    expect(screen.getByText('Lobby')).toBeOnTheScreen();
  });

  it.each([403, 404])('replaces cached data with the error after status %d', async (status) => {
    await renderCachedDoor(createStatusError(status));

    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
    expect(screen.queryByText('Lobby')).not.toBeOnTheScreen();
  });
});
