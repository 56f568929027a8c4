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
