import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Banner, TextField, ToastObstacle } from '../../src/components/ui';
import { calculateToastOffset } from '../../src/components/ui/ToastHost';
import { Sheet } from '../../src/modals/Sheet';
import { useOverlayStore } from '../../src/stores/overlayStore';
import { renderComponent } from '../support/renderComponent';

describe('toast offset', () => {
  const tabBar = { height: 60, isBehindKeyboard: true };
  const floatingButton = { height: 72, isBehindKeyboard: true };
  const footer = { height: 84, isBehindKeyboard: false };

  test.each([
    ['the bottom inset', [], 0, 34],
    ['the tab bar and the floating button', [tabBar, floatingButton], 0, 166],
    ['a footer', [footer], 0, 118],
    ['a footer and the keyboard', [footer], 300, 384],
    ['a keyboard that covers the tab bar', [tabBar], 300, 300],
  ])('is above %s', (_title, obstacles, keyboardHeight, expectedOffset) => {
    expect(calculateToastOffset({ obstacles, bottomInset: 34, keyboardHeight })).toBe(
      expectedOffset,
    );
  });

  test('includes the measured height of a ToastObstacle', async () => {
    await renderComponent(<ToastObstacle testID="footer" />);

    fireEvent(screen.getByTestId('footer'), 'layout', { nativeEvent: { layout: { height: 84 } } });

    expect(useOverlayStore.getState().toastObstacles).toEqual([footer]);
  });

  test('excludes a ToastObstacle that has unmounted', async () => {
    await renderComponent(<ToastObstacle />);

    await screen.rerenderAsync(<></>);

    expect(useOverlayStore.getState().toastObstacles).toEqual([]);
  });
});

describe('with a screen reader', () => {
  beforeEach(() => AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true));

  function renderScreen(isSheetOpen) {
    return (
      <>
        <TextField label="Note" value="" />
        <Sheet isOpen={isSheetOpen} title="Invite" />
      </>
    );
  }

  test('an open sheet hides the screen behind it', async () => {
    await renderComponent(renderScreen(true));

    await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
  });

  test('a closed sheet reveals the screen again', async () => {
    await renderComponent(renderScreen(true));

    await screen.rerenderAsync(renderScreen(false));

    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  });

  test('a sheet focuses its title once', async () => {
    const { adapters } = await renderComponent(renderScreen(true));
    const { onChange } = screen.UNSAFE_getByType(BottomSheetModal).props;

    onChange(0);
    onChange(0);

    expect(adapters.setScreenReaderFocus).toHaveBeenCalledTimes(1);
    expect(adapters.setScreenReaderFocus.mock.lastCall[0].props.role).toBe('heading');
  });

  test.each([
    ['a field error', <TextField key="field" label="Note" value="" error="Too long" />],
    ['an error banner', <Banner key="banner" tone="danger" message="Too long" />],
  ])('%s is announced explicitly on iOS only', async (_title, element) => {
    const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

    await renderComponent(element);

    const expectedCalls = Platform.OS === 'ios' ? [['Too long', { queue: true }]] : [];
    expect(announce.mock.calls).toEqual(expectedCalls);
  });
});
