import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';

export const FONT_ASSETS = {
  // The icon library would load this after the first render, which shows every icon blank.
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  NotoSansArabic_400Regular,
  NotoSansArabic_600SemiBold,
  NotoSansBengali_400Regular,
  NotoSansBengali_600SemiBold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  Pretendard_400Regular: require('../../assets/fonts/Pretendard-Regular.otf'),
  Pretendard_600SemiBold: require('../../assets/fonts/Pretendard-SemiBold.otf'),
};

/** Font families by weight for amounts and codes. Poppins has no glyph for the won sign. */
export const NUMERIC_FONT_FAMILIES = {
  regular: 'Montserrat_500Medium',
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
};

const POPPINS_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

function createTwoWeightFamilies(typefaceName) {
  const regular = `${typefaceName}_400Regular`;
  const semibold = `${typefaceName}_600SemiBold`;
  return { regular, medium: regular, semibold, bold: semibold };
}

/** Ascent plus descent per point of font size, for the fonts that are taller than their lines. */
export const TALL_FONT_HEIGHT_RATIOS = {
  NotoSansArabic_400Regular: 2.112,
  NotoSansArabic_600SemiBold: 2.112,
};

/** `lineHeightRatio` leaves room for the marks that a script stacks above and below its letters. */
export const TYPEFACES_BY_LANGUAGE = {
  en: { families: POPPINS_FAMILIES, lineHeightRatio: 1.42 },
  ko: { families: createTwoWeightFamilies('Pretendard'), lineHeightRatio: 1.42 },
  hi: { families: POPPINS_FAMILIES, lineHeightRatio: 1.6 },
  // Poppins draws the Devanagari digits, which Nepali uses, as Latin ones.
  ne: { families: createTwoWeightFamilies('NotoSansDevanagari'), lineHeightRatio: 1.6 },
  bn: { families: createTwoWeightFamilies('NotoSansBengali'), lineHeightRatio: 1.6 },
  // iOS keeps the whole descent of 0.738 in a line, and Urdu's marks reach 1.111 above the baseline.
  ur: { families: createTwoWeightFamilies('NotoSansArabic'), lineHeightRatio: 1.9 },
};
