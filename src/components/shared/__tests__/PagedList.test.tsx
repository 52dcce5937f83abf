import { useInfiniteQuery } from '@tanstack/react-query';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { createNetworkError, createStatusError } from '@/api/api-error';
import { renderScreen } from '@dev/testing/render-screen';

import { ListRow, PagedList } from '..';

function buildPage(names, nextCursor) {
  return { items: names.map((name) => ({ id: name, name })), nextCursor };
}

function renderDoorList(fetchPage, listProps) {
  return renderScreen(function DoorList() {
    const query = useInfiniteQuery({
      queryKey: [{ topics: [], request: null, persistence: 'never' }],
      queryFn: ({ pageParam }) => fetchPage(pageParam),
      initialPageParam: '',
      getNextPageParam: (page) => page.nextCursor,
      retry: false,
    });
    return (
      <PagedList
        query={query}
        renderItem={(door) => <ListRow title={door.name} />}
        empty={{ illustration: 'doors', title: 'No doors yet' }}
        {...listProps}
      />
    );
  });
}

describe('PagedList', () => {
  it('shows a skeleton while the first page loads', async () => {
    await renderDoorList(() => new Promise(() => {}));

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the empty state when there are no items', async () => {
    await renderDoorList(async () => buildPage([]));

    expect(await screen.findByText('No doors yet')).toBeOnTheScreen();
  });

  it('shows "No matches" when filters exclude every item', async () => {
    await renderDoorList(async () => buildPage([]), { isFiltered: true });

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('says that there is no connection when nothing is cached', async () => {
    await renderDoorList(jest.fn().mockRejectedValue(createNetworkError()));

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('loads the items on Retry after an error', async () => {
    await renderDoorList(
      jest
        .fn()
        .mockRejectedValueOnce(createStatusError(500))
        .mockResolvedValue(buildPage(['Lobby'])),
    );

    await fireEventAsync.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Lobby')).toBeOnTheScreen();
  });

  it('keeps cached items, with their age, when a refetch fails', async () => {
    const { refetchQueries } = await renderDoorList(
      jest
        .fn()
        .mockResolvedValueOnce(buildPage(['Lobby']))
        .mockRejectedValue(createNetworkError()),
    );
    await screen.findByText('Lobby');

    await refetchQueries();

    expect(await screen.findByText(/last updated/)).toBeOnTheScreen();
    expect(screen.getByText('Lobby')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await renderDoorList(async (cursor) =>
      cursor ? buildPage(['Dock']) : buildPage(['Lobby'], 'next'),
    );

    expect(await screen.findByText('Dock')).toBeOnTheScreen();
  });

  it('shows an item once when two pages contain it', async () => {
    await renderDoorList(async (cursor) =>
      cursor ? buildPage(['Lobby', 'Dock']) : buildPage(['Lobby'], 'next'),
    );
    await screen.findByText('Dock');

    expect(screen.getAllByText('Lobby')).toHaveLength(1);
  });

  it('adds one header for each run of items in a section', async () => {
    await renderDoorList(async () => buildPage(['Dock', 'Lab', 'Lobby']), {
      getSectionTitle: (door) => door.name[0],
    });
    await screen.findByText('Lobby');

    expect(screen.getAllByRole('heading')).toHaveLength(2);
  });
});
