import { appendEarlierPage, applyChanges, trimHistory } from '../../src/utils/chatHistory';
import { buildChanges, buildMessage } from './messageBuilders';

const [first, second, third] = [1, 2, 3].map((number) => buildMessage(number));
const EARLIER_PAGE = { items: [second, first], nextCursor: null };

/** A history that holds the third message and lacks the earlier two. */
function buildHistory(overrides) {
  return applyChanges(undefined, buildChanges([third], { hasEarlier: true, ...overrides }));
}

function buildDeletion({ id }) {
  return buildChanges([], { isReset: false, deletedIds: [id] });
}

test('removes a deleted message from an earlier page', () => {
  const requestedHistory = buildHistory();
  const history = appendEarlierPage(requestedHistory, { page: EARLIER_PAGE, requestedHistory });

  expect(applyChanges(history, buildDeletion(first)).items).toEqual([third, second]);
});

test('omits a message that was deleted while its page was in flight', () => {
  const requestedHistory = buildHistory();
  const history = applyChanges(requestedHistory, buildDeletion(first));

  const { items } = appendEarlierPage(history, { page: EARLIER_PAGE, requestedHistory });

  expect(items).toEqual([third, second]);
});

test('ignores a page that was requested before a reset', () => {
  const history = buildHistory({ syncCursor: 'after a block' });

  const result = appendEarlierPage(history, {
    page: EARLIER_PAGE,
    requestedHistory: buildHistory(),
  });

  expect(result).toBe(history);
});

test('appends a page once', () => {
  const requestedHistory = buildHistory();
  const response = { page: EARLIER_PAGE, requestedHistory };

  const history = appendEarlierPage(appendEarlierPage(requestedHistory, response), response);

  expect(history.items).toEqual([third, second, first]);
});

test('continues a trimmed history at its oldest retained message', () => {
  const messages = Array.from({ length: 40 }, (_, index) => buildMessage(40 - index));

  const history = trimHistory(applyChanges(undefined, buildChanges(messages)));

  expect(history).toMatchObject({ items: messages.slice(0, 30), earlierBoundary: 11 });
});
