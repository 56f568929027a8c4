import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first query of a suite also waits for lazily loaded modules.
configure({ asyncUtilTimeout: 15_000 });
