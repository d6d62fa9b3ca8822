import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLedger } from '../server/test/support/ledgerBuilders.js';
import { openExpensesTab } from './support/expenseSteps.js';
import { setUpEndToEnd } from './support/setUpEndToEnd.js';

const { server, openApp } = setUpEndToEnd();
