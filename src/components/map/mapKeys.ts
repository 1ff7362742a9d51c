import Constants from 'expo-constants';
import { Platform } from 'react-native';

function hasGoogleKey(): boolean {
  return Constants.expoConfig?.extra?.googleMaps?.[Platform.OS] === true;
}

/** Android has only Google's map, which crashes without a key. iOS falls back on Apple's. */
export function lacksMapKey(): boolean {
  return Platform.OS === 'android' && !hasGoogleKey();
}

export function isGoogleOnIos(): boolean {
  return Platform.OS === 'ios' && hasGoogleKey();
}
