// Automatic cleanup would also turn the act() warnings on again.
import '@testing-library/react-native/dont-cleanup-after-each';

import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';

import { runCleanups } from './cleanups';

// Responses come from a real socket, so a state update outside act() is not a mistake of the test.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// With a cold cache, a screen's first render also transforms its modules.
configure({ asyncUtilTimeout: 30_000 });

/** React Native logs this when @react-navigation/stack is imported. */
const LIBRARY_WARNING_PATTERN = /InteractionManager has been deprecated/;

/** act() and waitFor() each toggle the flag above, so React still warns when the two overlap. */
const ACT_WARNING_PATTERN = /was not wrapped in act|is not configured to support act/;

function isUnexpected(message) {
  return !LIBRARY_WARNING_PATTERN.test(message) && !ACT_WARNING_PATTERN.test(message);
}

const consoleMessages = [];
for (const level of ['error', 'warn']) {
  console[level] = (...values) => consoleMessages.push(`console.${level}: ${format(...values)}`);
}

afterEach(async () => {
  await cleanupAsync();
  await AsyncStorage.clear();
  await runCleanups();
});

afterEach(() => {
  expect(consoleMessages.splice(0).filter(isUnexpected)).toEqual([]);
});

// React captures a stack for every element in development, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;
