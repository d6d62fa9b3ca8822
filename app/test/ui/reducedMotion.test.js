import { screen } from '@testing-library/react-native';

import { PlanProgress } from '../../src/components/settlements/PlanProgress';
import { Amount } from '../../src/components/ui';
import { renderComponent } from '../support/renderComponent';

// Reanimated reads the device's setting once, when it is imported.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

describe('under reduced motion', () => {
  test('an amount shows its new value without counting', async () => {
    await renderComponent(<Amount isAnimated amountMinor={1000} currency="KRW" />);

    await screen.rerenderAsync(<Amount isAnimated amountMinor={9000} currency="KRW" />);

    expect(screen.getByText(/₩/, { includeHiddenElements: true })).toHaveTextContent('₩9,000');
  });

  test('the last settled transfer shows no confetti', async () => {
    await renderComponent(<PlanProgress settledCount={1} totalCount={2} />);

    await screen.rerenderAsync(<PlanProgress settledCount={2} totalCount={2} />);

    expect(screen.queryByTestId('confetti', { includeHiddenElements: true })).toBeNull();
  });
});
