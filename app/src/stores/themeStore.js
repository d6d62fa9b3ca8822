import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const STORAGE_KEY = 'hanjip.theme';

export const THEME_PREFERENCES = ['system', 'light', 'dark'];

/** The preference belongs to the device, so it also applies while signed out. */
export const useThemeStore = create(() => ({ preference: 'system' }));

export async function restoreThemePreference() {
  const storedPreference = await AsyncStorage.getItem(STORAGE_KEY);
  useThemeStore.setState({
    preference: THEME_PREFERENCES.includes(storedPreference) ? storedPreference : 'system',
  });
}

export async function saveThemePreference(preference) {
  useThemeStore.setState({ preference });
  await AsyncStorage.setItem(STORAGE_KEY, preference);
}
