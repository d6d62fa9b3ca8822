import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { ListSkeleton } from '../../src/components/skeletons';
import { List, QueryState, Text } from '../../src/components/ui';
import { ApiError } from '../../src/services/apiErrors';
import { renderComponent } from '../support/renderComponent';

const SERVER_ERROR = new ApiError({ code: 'internal_error', status: 500 });
const CONNECTION_ERROR = new ApiError({ code: 'connection_failed' });

describe('QueryState', () => {
  function renderQueryState(props) {
    return renderComponent(
      <QueryState skeleton={<ListSkeleton />} {...props}>
        {(data) => <Text>{String(data)}</Text>}
      </QueryState>,
    );
  }

  test('shows the skeleton until every query has data', async () => {
    await renderQueryState({ queries: [{ data: 'first' }, {}] });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows cached data when its refetch has failed', async () => {
    await renderQueryState({ query: { data: 'cached', error: SERVER_ERROR } });

    expect(screen.getByText('cached')).toBeOnTheScreen();
  });

  test('refetches a failed query on Retry', async () => {
    const refetch = jest.fn();
    await renderQueryState({ query: { error: SERVER_ERROR, refetch } });

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['paused', { isPaused: true }],
    ['failed', { error: CONNECTION_ERROR }],
  ])('asks for a connection when a query is %s offline', async (_state, query) => {
    const { setOnline } = await renderQueryState({ query });

    await setOnline(false);

    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  });
});

describe('List', () => {
  const items = [
    { id: 'rice', day: 'Today' },
    { id: 'gas', day: 'Today' },
    { id: 'soap', day: 'Yesterday' },
  ];

  function renderList(props) {
    return renderComponent(
      <List items={items} renderItem={(item) => <Text>{item.id}</Text>} {...props} />,
    );
  }

  test('shows one heading for consecutive items with the same section title', async () => {
    await renderList({ getSectionTitle: (item) => item.day });

    const headings = await screen.findAllByRole('heading');

    expect(headings.map((heading) => heading.props.children)).toEqual(['Today', 'Yesterday']);
  });

  test('fetches the next page at its end without cancelling a refetch', async () => {
    const fetchNextPage = jest.fn();
    await renderList({ query: { hasNextPage: true, fetchNextPage } });

    fireEvent(await screen.findByText('soap'), 'endReached');

    expect(fetchNextPage).toHaveBeenCalledWith({ cancelRefetch: false });
  });

  test('ignores a layout event of a row that was removed', async () => {
    await renderList();
    let cell = await screen.findByText('soap');
    while (!cell.props.onLayout) cell = cell.parent;
    const { onLayout } = cell.props;

    await screen.rerenderAsync(<List items={[]} renderItem={jest.fn()} />);

    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 50 } } })).not.toThrow();
  });

  test('offers Retry when the next page has failed', async () => {
    const fetchNextPage = jest.fn();
    await renderList({ query: { isFetchNextPageError: true, fetchNextPage } });

    await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(fetchNextPage).toHaveBeenCalledTimes(1);
  });
});
