import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'shopbell.session';

/** @returns {Promise<{ token: string, isOnboarded: boolean } | null>} */
export async function loadSession() {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
}

export function saveSession({ token, isOnboarded }) {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ token, isOnboarded }));
}

export function deleteSession() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
