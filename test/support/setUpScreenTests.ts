// Imported first, so that its cleanup hook runs before the console is checked.
import '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { failOnConsoleOutput } from './failOnConsoleOutput';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
failOnConsoleOutput();
