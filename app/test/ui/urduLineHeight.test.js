import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';

import { Avatar, TabBar, Text } from '../../src/components/ui';
import { textVariants } from '../../src/config/theme';
import { renderComponent } from '../support/renderComponent';

/** The word of the Urdu translation that reaches highest, and its height per point of font size. */
const TALLEST_WORD = { text: 'تقریباً', height: 1.111 };
const DIGIT_HEIGHT = 0.734;

/** Reads the ascent and the descent per point of font size from the font's `hhea` table. */
function readFontMetrics() {
  const packageDirectory = require
    .resolve('@expo-google-fonts/noto-sans-arabic/package.json')
    .replace(/package\.json$/, '');
  const font = readFileSync(`${packageDirectory}600SemiBold/NotoSansArabic_600SemiBold.ttf`);
  const getTableOffset = (tag) => font.readUInt32BE(font.indexOf(tag) + 8);
  const unitsPerEm = font.readUInt16BE(getTableOffset('head') + 18);
  return {
    ascent: font.readInt16BE(getTableOffset('hhea') + 4) / unitsPerEm,
    descent: -font.readInt16BE(getTableOffset('hhea') + 6) / unitsPerEm,
  };
}

const { ascent, descent } = readFontMetrics();

/** Returns the style of `text` with its `baseline`, from the top of the line as the system lays it out. */
function measureText(text) {
  const element = screen.getByText(new RegExp(text), { includeHiddenElements: true });
  const { fontSize, lineHeight, top = 0 } = StyleSheet.flatten(element.props.style);
  const centeredBaseline = (lineHeight + (ascent - descent) * fontSize) / 2;
  const baseline = Platform.OS === 'ios' ? lineHeight - descent * fontSize : centeredBaseline;
  return { fontSize, top, baseline, centeredBaseline };
}

function renderTabBadge() {
  const options = { title: 'Chat', tabBarIconName: 'chat-outline', tabBarBadge: 7 };
  const descriptors = {
    Feed: { options: { title: 'Feed', tabBarIconName: 'bullhorn-outline' } },
    Chat: { options },
  };
  const state = { routes: Object.keys(descriptors).map((name) => ({ key: name, name })), index: 0 };
  return renderComponent(
    <TabBar state={state} descriptors={descriptors} insets={{ bottom: 0 }} />,
    { language: 'ur' },
  );
}

beforeAll(() => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

test('centres the count in a tab badge', async () => {
  await renderTabBadge();

  const { baseline, top, centeredBaseline } = measureText('7');
  expect(baseline + top).toBeCloseTo(centeredBaseline);
});

test('does not clip the count in a tab badge', async () => {
  await renderTabBadge();

  const { baseline, fontSize } = measureText('7');
  expect(baseline).toBeGreaterThanOrEqual(DIGIT_HEIGHT * fontSize);
});

test.each(Object.keys(textVariants))('does not clip the tallest word as %s', async (variant) => {
  await renderComponent(<Text variant={variant}>{TALLEST_WORD.text}</Text>, { language: 'ur' });

  const { baseline, fontSize } = measureText(TALLEST_WORD.text);
  expect(baseline).toBeGreaterThanOrEqual(TALLEST_WORD.height * fontSize);
});

test('does not move text whose line is taller than the font', async () => {
  await renderComponent(<Avatar name="Ali" size={40} />, { language: 'ur' });

  expect(measureText('A').top).toBe(0);
});

test('does not move text in the numeric font', async () => {
  await renderComponent(<Text isNumeric>500</Text>, { language: 'ur' });

  expect(measureText('500').top).toBe(0);
});
