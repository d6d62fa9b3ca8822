// Automatic cleanup would also turn the act() warnings on again.
import '@testing-library/react-native/dont-cleanup-after-each';

import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';

import { runCleanups } from './cleanups';

// Responses come from a real socket, so a state update outside act() is not a mistake of the test.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

configure({ asyncUtilTimeout: 10_000 });

/** React Native logs this when @react-navigation/stack is imported. */
const LIBRARY_WARNING_PATTERN = /InteractionManager has been deprecated/;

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
  const messages = consoleMessages.splice(0);
  expect(messages.filter((message) => !LIBRARY_WARNING_PATTERN.test(message))).toEqual([]);
});

// React captures a stack for every element in development, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;
