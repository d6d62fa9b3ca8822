import { DEFAULT_LANGUAGE, LANGUAGES } from '@hanjip/domain/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { i18n } from '../config/i18n';

const STORAGE_KEY = 'hanjip.language';
const UNSENT_STORAGE_KEY = 'hanjip.unsentLanguage';

/** `language` is the pick that the profile does not have yet, or null. */
export const useUnsentLanguageStore = create(() => ({ language: null }));

function getDeviceLanguage() {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
}

/** Applies the language last chosen on this device, or else the profile's, or else the device's. */
export async function restoreLanguage(profileLanguage) {
  const chosenLanguage = await AsyncStorage.getItem(STORAGE_KEY);
  useUnsentLanguageStore.setState({ language: await AsyncStorage.getItem(UNSENT_STORAGE_KEY) });
  await i18n.changeLanguage(chosenLanguage ?? profileLanguage ?? getDeviceLanguage());
}

async function changeLanguage(language) {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

/** Switches to the language of a profile that signs in, unless one was picked on Welcome. */
export async function applyProfileLanguage(profileLanguage) {
  await changeLanguage(useUnsentLanguageStore.getState().language ?? profileLanguage);
}

/** Changes the language of this device at once, and leaves it for useLanguageSync to send. */
export async function pickAccountLanguage(language) {
  useUnsentLanguageStore.setState({ language });
  await Promise.all([AsyncStorage.setItem(UNSENT_STORAGE_KEY, language), changeLanguage(language)]);
}

export async function clearUnsentLanguage() {
  useUnsentLanguageStore.setState({ language: null });
  await AsyncStorage.removeItem(UNSENT_STORAGE_KEY);
}
