import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../src/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/hanjip',
  PORT: '3000',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Hanjip <sign-in@example.com>',
  AUTH_SECRET: 'a'.repeat(32),
  UPLOAD_DIRECTORY: '/var/lib/hanjip',
};

const INVALID_VARIABLES = {
  DATABASE_URL: 'mysql://localhost/hanjip',
  PORT: '70000',
  TRUST_PROXY: 'true',
  SMTP_URL: 'https://localhost',
  MAIL_FROM: 'Hanjip',
  AUTH_SECRET: 'short-secret',
  REQUESTS_PER_MINUTE: '-5',
  OPERATOR_EMAIL: 'support',
  MIN_APP_VERSION: '1.1',
  APP_STORE_URL: 'javascript:void(0)',
  PLAY_STORE_URL: 'play.example',
  IOS_APP_ID: 'app.hanjip.mobile',
  ANDROID_PACKAGE: 'hanjip',
  ANDROID_CERTIFICATE_FINGERPRINTS: 'AB:CD',
};

test('trusts no proxy and loads no push sender by default', () => {
  const { trustProxy, pushSenderModule } = readConfig(REQUIRED_VARIABLES);

  assert.deepEqual([trustProxy, pushSenderModule], [0, undefined]);
});

test('reads the operator from its variables', () => {
  const { operator } = readConfig({
    ...REQUIRED_VARIABLES,
    OPERATOR_NAME: 'Example Homes',
    OPERATOR_EMAIL: 'support@example.com',
  });

  assert.deepEqual(operator, { name: 'Example Homes', email: 'support@example.com' });
});

test('takes the operator from MAIL_FROM by default', () => {
  const { operator } = readConfig(REQUIRED_VARIABLES);

  assert.deepEqual(operator, { name: 'Hanjip', email: 'sign-in@example.com' });
});

test('names the operator by its address when MAIL_FROM has no name', () => {
  const { operator } = readConfig({ ...REQUIRED_VARIABLES, MAIL_FROM: 'sign-in@example.com' });

  assert.equal(operator.name, 'sign-in@example.com');
});

for (const name of Object.keys(REQUIRED_VARIABLES)) {
  test(`names ${name} when it is empty`, () => {
    assert.throws(() => readConfig({ ...REQUIRED_VARIABLES, [name]: '' }), {
      message: `Invalid configuration: ${name} is not set`,
    });
  });
}

for (const [name, value] of Object.entries(INVALID_VARIABLES)) {
  test(`names an invalid ${name} without quoting its value`, () => {
    assert.throws(
      () => readConfig({ ...REQUIRED_VARIABLES, [name]: value }),
      ({ message }) => message.includes(`${name} must`) && !message.includes(value),
    );
  });
}

test('requires the certificate fingerprints with ANDROID_PACKAGE', () => {
  assert.throws(() => readConfig({ ...REQUIRED_VARIABLES, ANDROID_PACKAGE: 'app.hanjip.mobile' }), {
    message: 'Invalid configuration: ANDROID_CERTIFICATE_FINGERPRINTS is not set',
  });
});

test('reads a list of certificate fingerprints in upper case', () => {
  const buildFingerprint = (byte) => Array(32).fill(byte).join(':');

  const { appLinks } = readConfig({
    ...REQUIRED_VARIABLES,
    ANDROID_PACKAGE: 'app.hanjip.mobile',
    ANDROID_CERTIFICATE_FINGERPRINTS: `${buildFingerprint('ab')}, ${buildFingerprint('CD')}`,
  });

  assert.deepEqual(appLinks.androidCertificateFingerprints, ['AB', 'CD'].map(buildFingerprint));
});
