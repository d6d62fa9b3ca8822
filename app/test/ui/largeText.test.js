import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { Amount, ListRow, SummaryCard, TabBar, Text } from '../../src/components/ui';
import { spacing, textVariants } from '../../src/config/theme';
import { estimateAmountWidth } from '../../src/utils/estimateAmountWidth';
import { renderComponent } from '../support/renderComponent';

const FONT_SCALE = 2;
const WINDOW_WIDTH = 320;
const CARD_CONTENT_WIDTH = WINDOW_WIDTH - 2 * (spacing.screen + spacing.xl);

beforeAll(() => {
  Dimensions.set({ window: { width: WINDOW_WIDTH, height: 568, scale: 2, fontScale: FONT_SCALE } });
});

/** Returns the size in points at which iOS and Android draw `text`. */
function getScaledFontSize(text) {
  const { style, maxFontSizeMultiplier } = screen.getByText(text).props;
  return StyleSheet.flatten(style).fontSize * Math.min(FONT_SCALE, maxFontSizeMultiplier);
}

function renderTabBar(titles) {
  const routes = titles.map((title) => ({ key: title, name: title }));
  const descriptors = Object.fromEntries(
    titles.map((title) => [title, { options: { title, tabBarIconName: 'home-outline' } }]),
  );
  return renderComponent(
    <TabBar state={{ routes, index: 0 }} descriptors={descriptors} insets={{ bottom: 0 }} />,
  );
}

describe('at a font scale of 2 in a window of 320 points', () => {
  test.each([
    [15_000, '₩15,000'],
    [1_750_000, '₩1,750,000'],
    [3_000_000_000, '₩3,000,000,000'],
  ])('the amount %i fits the summary card', async (amountMinor, text) => {
    await renderComponent(<SummaryCard label="You owe" amountMinor={amountMinor} currency="KRW" />);

    const textWidth = estimateAmountWidth(text) * getScaledFontSize(text);

    expect(textWidth).toBeLessThanOrEqual(CARD_CONTENT_WIDTH);
  });

  test('an amount in a row grows', async () => {
    await renderComponent(<Amount amountMinor={1_750_000} currency="KRW" />);

    expect(getScaledFontSize('₩1,750,000')).toBeGreaterThan(1.5 * textVariants.bodyStrong.fontSize);
  });

  test('a row omits its decorative leading element', async () => {
    await renderComponent(<ListRow title="Rent" leading={<Text>Leading</Text>} />);

    expect(screen.queryByText('Leading')).toBeNull();
  });

  test('a row keeps a required leading element', async () => {
    await renderComponent(
      <ListRow title="Rent" leading={<Text>Leading</Text>} isLeadingRequired />,
    );

    expect(screen.getByText('Leading')).toBeOnTheScreen();
  });

  test('the labels of five tabs keep their unscaled size', async () => {
    await renderTabBar(['Balances', 'Expenses', 'Rent', 'Feed', 'Chat']);

    expect(getScaledFontSize('Expenses')).toBe(textVariants.small.fontSize);
  });

  test('the labels of two tabs grow', async () => {
    await renderTabBar(['Balances', 'Expenses']);

    expect(getScaledFontSize('Expenses')).toBeGreaterThan(textVariants.small.fontSize);
  });
});
