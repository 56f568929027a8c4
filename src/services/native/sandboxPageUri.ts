import { Platform } from 'react-native';

/** Where the native builds put assets/generated/sandbox.html. iOS resolves a relative URI against the app bundle. */
export const SANDBOX_PAGE_URI =
  Platform.OS === 'android'
    ? 'file:///android_asset/generated/sandbox.html'
    : 'sandbox.html';
