import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { ListSkeleton } from '../../src/components/ui/skeletons';
import { List, QueryState, Text } from '../../src/components/ui';
import { ActionSheet } from '../../src/modals/ActionSheet';
import { DatePickerSheet } from '../../src/modals/DatePickerSheet';
import { PickerSheet } from '../../src/modals/PickerSheet';
import { Sheet } from '../../src/modals/Sheet';
import { ApiError } from '../../src/services/apiErrors';
import { pressButton } from '../support/interactions';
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

    await pressButton('Retry');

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

    await screen.findAllByRole('heading');
    const headings = screen.getAllByRole('heading');

    expect(headings.map((heading) => heading.props.children)).toEqual(['Today', 'Yesterday']);
  });

  test('fetches the next page at its end without cancelling a refetch', async () => {
    const fetchNextPage = jest.fn();
    await renderList({ query: { hasNextPage: true, fetchNextPage } });

    await screen.findByText('soap');
    fireEvent(screen.getByText('soap'), 'endReached');

    expect(fetchNextPage).toHaveBeenCalledWith({ cancelRefetch: false });
  });

  test('ignores a layout event of a row that was removed', async () => {
    await renderList();
    await screen.findByText('soap');
    let cell = screen.getByText('soap');
    while (!cell.props.onLayout) cell = cell.parent;
    const { onLayout } = cell.props;

    await screen.rerenderAsync(<List items={[]} renderItem={jest.fn()} />);

    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 50 } } })).not.toThrow();
  });

  test('offers Retry when the next page has failed', async () => {
    const fetchNextPage = jest.fn();
    await renderList({ query: { isFetchNextPageError: true, fetchNextPage } });

    await pressButton('Retry');

    expect(fetchNextPage).toHaveBeenCalledTimes(1);
  });
});

describe('Sheet', () => {
  test('closes on the Android back button instead of letting it navigate', async () => {
    const onClose = jest.fn();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderComponent(<Sheet isOpen={false} title="Invite" onClose={onClose} />);
    await screen.rerenderAsync(<Sheet isOpen title="Invite" onClose={onClose} />);
    platform.restore();
    const [, handleBackPress] = addEventListener.mock.lastCall;

    const isHandled = handleBackPress();

    expect(isHandled).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes the top sheet first after the one below it renders again', async () => {
    const closedTitles = [];
    const renderSheet = (title) => (
      <Sheet key={title} isOpen title={title} onClose={() => closedTitles.push(title)} />
    );
    const topSheet = renderSheet('Top');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderComponent(<></>);
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await screen.rerenderAsync(<>{[renderSheet('Bottom'), topSheet]}</>);
    await screen.rerenderAsync(<>{[renderSheet('Bottom'), topSheet]}</>);
    platform.restore();
    const [, handleBackPress] = addEventListener.mock.lastCall;

    handleBackPress();

    expect(closedTitles).toEqual(['Top']);
  });
});

describe('ActionSheet', () => {
  test('closes before it runs the chosen action', async () => {
    const calls = [];
    const actions = [false, { label: 'Edit', icon: 'pencil', onPress: () => calls.push('edit') }];
    await renderComponent(
      <ActionSheet isOpen actions={actions} onClose={() => calls.push('close')} />,
    );

    await pressButton('Edit');

    expect(calls).toEqual(['close', 'edit']);
  });
});

describe('PickerSheet', () => {
  test('searches labels and descriptions without regard to case', async () => {
    const options = [
      { value: 'KRW', label: 'KRW', description: 'Won' },
      { value: 'NPR', label: 'NPR', description: 'Nepalese rupee' },
    ];
    await renderComponent(<PickerSheet isOpen isSearchable title="Currency" options={options} />);

    fireEvent.changeText(screen.getByLabelText('Search'), 'RUPEE');

    expect(screen.getByRole('radio')).toHaveTextContent(/NPR/);
  });
});

describe('DatePickerSheet', () => {
  async function renderDatePicker(props) {
    const onSelect = jest.fn();
    await renderComponent(
      <DatePickerSheet isOpen title="Date" onClose={jest.fn()} onSelect={onSelect} {...props} />,
    );
    return onSelect;
  }

  test('returns a day of the previous month as a calendar date', async () => {
    const onSelect = await renderDatePicker({ value: '2027-01-31' });

    await pressButton('Previous month');
    await pressButton('1');

    expect(onSelect).toHaveBeenCalledWith('2026-12-01');
  });

  test('offers 29 February in the next year when that is a leap year', async () => {
    const onSelect = await renderDatePicker({ value: '2027-02-10' });

    await pressButton('February 2027');
    await pressButton('Next year');
    await pressButton('February 2028');
    await pressButton('29');

    expect(onSelect).toHaveBeenCalledWith('2028-02-29');
  });

  test('reaches a date ten months back in four presses', async () => {
    const onSelect = await renderDatePicker({ value: '2027-01-10' });

    await pressButton('January 2027');
    await pressButton('Previous year');
    await pressButton('March 2026');
    await pressButton('5');

    expect(onSelect).toHaveBeenCalledWith('2026-03-05');
  });

  test('disables the months before minDate', async () => {
    await renderDatePicker({ value: '2027-05-25', minDate: '2027-03-20' });

    await pressButton('May 2027');

    expect(screen.getByRole('button', { name: 'February 2027' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'March 2027' })).toBeEnabled();
  });

  test('disables the months after maxDate', async () => {
    await renderDatePicker({ value: '2027-03-05', maxDate: '2027-05-20' });

    await pressButton('March 2027');

    expect(screen.getByRole('button', { name: 'May 2027' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'June 2027' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next year' })).toBeDisabled();
  });

  test('disables the days before minDate', async () => {
    await renderDatePicker({ value: '2027-03-25', minDate: '2027-03-20' });

    expect(screen.getByRole('button', { name: '19' })).toBeDisabled();
    expect(screen.getByRole('button', { name: '20' })).toBeEnabled();
  });
});
