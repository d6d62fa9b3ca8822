import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { Text } from '../../src/components/ui';
import { i18n } from '../../src/config/i18n';
import { THEMES } from '../../src/config/theme';
import { SettingsScreen } from '../../src/screens/SettingsScreen';
import { restoreThemePreference } from '../../src/stores/themeStore';
import { renderApp } from '../support/renderApp';
import { renderComponent } from '../support/renderComponent';

const MIN_CONTRAST = 4.5;
const BODY_TEXTS = ['text', 'textSecondary', 'primaryDark', 'success', 'warning', 'danger', 'info'];
const SUMMARY_TEXTS = ['onDark', 'onDarkSecondary'];

/** Each entry is a background's layers, bottom first, and the text colours used on it. */
const TEXTS_BY_BACKGROUND = [
  [['background'], BODY_TEXTS],
  [['surface'], BODY_TEXTS],
  [['surfaceMuted'], BODY_TEXTS],
  [['surfaceInput'], BODY_TEXTS],
  [['primarySoft'], BODY_TEXTS],
  [['primaryFaint'], BODY_TEXTS],
  [['dangerSoft'], ['text', 'danger']],
  [['border'], ['textSecondary']],
  [['primary'], ['onPrimary']],
  [['dangerFill'], ['onDark']],
  [['ownBubble'], SUMMARY_TEXTS],
  [['toast'], ['onDark', 'primary']],
  [['summaryStart', 'summaryGlow'], SUMMARY_TEXTS],
  [['summaryStart', 'onDarkOverlay'], ['onDark']],
  [['summaryEnd'], SUMMARY_TEXTS],
  [
    ['owingStart', 'owingGlow'],
    [...SUMMARY_TEXTS, 'owingAmount'],
  ],
  [['owingStart', 'onDarkOverlay'], SUMMARY_TEXTS],
  [['owingEnd'], [...SUMMARY_TEXTS, 'owingAmount']],
];

/** Parses `#rrggbb` or `rgba(…)` to `[red, green, blue, alpha]`. */
function parseColor(color) {
  if (!color.startsWith('#')) return color.match(/[\d.]+/g).map(Number);
  return [...color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1];
}

function blendLayers(layers) {
  return layers
    .map(parseColor)
    .reduce((below, above) =>
      below.map((channel, index) => channel + (above[index] - channel) * above[3]),
    );
}

/** The relative luminance of WCAG 2. */
function calculateLuminance(layers) {
  const [red, green, blue] = blendLayers(layers)
    .map((channel) => channel / 255)
    .map((ratio) => (ratio <= 0.04045 ? ratio / 12.92 : ((ratio + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast({ text, layers }) {
  const luminances = [calculateLuminance([text]), calculateLuminance(layers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(pairs) {
  return pairs.filter((pair) => !(calculateContrast(pair) >= MIN_CONTRAST));
}

test('black on white has the contrast 21', () => {
  expect(calculateContrast({ text: '#000000', layers: ['#ffffff'] })).toBeCloseTo(21);
});

test('both themes define the same colours and tones', () => {
  const listNames = ({ colors, tones }) => Object.keys({ ...colors, ...tones });

  expect(listNames(THEMES.dark)).toEqual(listNames(THEMES.light));
});

describe.each(Object.values(THEMES))('the $name theme', ({ colors, tones }) => {
  test.each(TEXTS_BY_BACKGROUND)(
    'has a contrast of 4.5 for text on %j',
    (layerNames, textNames) => {
      const layers = layerNames.map((name) => colors[name]);
      const pairs = textNames.map((name) => ({ name, text: colors[name], layers }));

      expect(findLowContrastPairs(pairs)).toEqual([]);
    },
  );

  test.each(Object.entries(tones))('has a contrast of 4.5 for the tone %s', (_name, tone) => {
    const backgrounds = [tone.background, colors.surface, colors.background];
    const pairs = backgrounds.map((layer) => ({ text: tone.foreground, layers: [layer] }));

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });
});

describe('theme selection', () => {
  beforeEach(() => useColorScheme.mockReturnValue('light'));

  test.each([
    ['system', 'dark', 'dark'],
    ['system', 'light', 'light'],
    ['light', 'dark', 'light'],
    ['dark', 'light', 'dark'],
    ['an unknown value', 'dark', 'dark'],
  ])('with %s stored on a %s phone is %s', async (preference, systemScheme, expectedTheme) => {
    useColorScheme.mockReturnValue(systemScheme);
    await AsyncStorage.setItem('hanjip.theme', preference);
    await restoreThemePreference();

    await renderComponent(<Text>Mapo</Text>);

    expect(screen.getByText('Mapo')).toHaveStyle({ color: THEMES[expectedTheme].colors.text });
  });

  test('applies the stored preference at a signed-out launch', async () => {
    await AsyncStorage.setItem('hanjip.theme', 'dark');

    await renderApp({ isSignedIn: false });

    await waitFor(() =>
      expect(screen.getByText(i18n.t('welcome.headline'))).toHaveStyle({
        color: THEMES.dark.colors.text,
      }),
    );
  });

  test('stores the choice made in Settings', async () => {
    await renderComponent(<SettingsScreen />);

    fireEvent.press(screen.getByRole('tab', { name: 'Dark' }));

    await waitFor(async () => expect(await AsyncStorage.getItem('hanjip.theme')).toBe('dark'));
  });

  test('passes the choice to the native views', async () => {
    const { adapters } = await renderComponent(<SettingsScreen />);

    fireEvent.press(screen.getByRole('tab', { name: 'Light' }));

    expect(adapters.setColorScheme).toHaveBeenLastCalledWith('light');
  });
});
