import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first query of a suite also waits for lazily loaded modules.
configure({ asyncUtilTimeout: 15_000 });

// The app scans, indexes and parses in the background, so updates outside
// act() are expected. Tests wait for their results with findBy and waitFor.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// @gorhom/bottom-sheet causes these at every mount: it passes dependency arrays
// to Reanimated, and the test renderer has no native node handles.
const LIBRARY_WARNING_PATTERN =
  /Dependencies should only be used on the web|Couldn't find the scrollable node handle id/;

const logWarning = console.warn;
console.warn = (...values) => {
  if (!LIBRARY_WARNING_PATTERN.test(String(values[0]))) {
    logWarning(...values);
  }
};
