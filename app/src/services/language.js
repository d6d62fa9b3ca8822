import { DEFAULT_LANGUAGE, LANGUAGES } from '@hanjip/domain/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { i18n } from '../config/i18n';

const STORAGE_KEY = 'hanjip.language';

function getDeviceLanguage() {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
}

/** Applies the language last chosen on this device, or else the profile's, or else the device's. */
export async function restoreLanguage(profileLanguage) {
  const chosenLanguage = await AsyncStorage.getItem(STORAGE_KEY);
  await i18n.changeLanguage(chosenLanguage ?? profileLanguage ?? getDeviceLanguage());
}

export async function changeLanguage(language) {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}
