// Automatic cleanup would also turn on act() warnings, which responses from a real socket trigger.
import '@testing-library/react-native/dont-cleanup-after-each';

import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';

import { runCleanups } from './cleanups';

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
