import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { DEFAULT_LIMITS } from './limits.js';

function createIntegerSchema({ min, max }) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const storeUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });

const fingerprintListSchema = z
  .string()
  .toUpperCase()
  .transform((text) => text.split(',').map((fingerprint) => fingerprint.trim()))
  .pipe(
    z.array(
      z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, {
        error: 'must list SHA-256 fingerprints as 32 colon-separated bytes',
      }),
    ),
  );

const ANDROID_VARIABLE_NAMES = ['ANDROID_PACKAGE', 'ANDROID_CERTIFICATE_FINGERPRINTS'];

function requireAndroidVariablesTogether(variables, context) {
  const missingNames = ANDROID_VARIABLE_NAMES.filter((name) => !variables[name]);
  if (missingNames.length === 1) context.addIssue({ code: 'custom', path: missingNames });
}

const databaseVariablesSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, { error: 'must be a postgres:// URL' }),
});

const serverVariablesSchema = databaseVariablesSchema.extend({
  PORT: createIntegerSchema({ min: 0, max: 65_535 }),
  TRUST_PROXY: createIntegerSchema({ min: 0, max: 10 }).default(0),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', { error: 'must contain an email address' }),
  AUTH_SECRET: z.string().min(32, { error: 'must have at least 32 characters' }),
  UPLOAD_DIRECTORY: z.string(),
  PUSH_SENDER_MODULE: z.string().optional(),
  REQUESTS_PER_MINUTE: createIntegerSchema({ min: 1, max: 1_000_000_000 }).default(
    DEFAULT_LIMITS.requestsPerMinute,
  ),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email({ error: 'must be an email address' }).optional(),
  MIN_APP_VERSION: z
    .string()
    .regex(/^(0|[1-9]\d{0,5})(\.(0|[1-9]\d{0,5})){2}$/, {
      error: 'must be <major>.<minor>.<patch>',
    })
    .optional(),
  APP_STORE_URL: storeUrlSchema.optional(),
  PLAY_STORE_URL: storeUrlSchema.optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, { error: 'must be <team ID>.<bundle identifier>' })
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, { error: 'must be an Android package name' })
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintListSchema.optional(),
});

/** Throws an error that names each missing or invalid variable, and never includes its value. */
function parseVariables(schema, environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path: [name], message }) =>
    name in variables ? `${name} ${message}` : `${name} is not set`,
  );
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

/** The name and the address each default to those of MAIL_FROM. */
function resolveOperator({ OPERATOR_NAME, OPERATOR_EMAIL, MAIL_FROM }) {
  const [sender] = parseAddresses(MAIL_FROM, { flatten: true });
  const email = OPERATOR_EMAIL ?? sender.address;
  return { name: OPERATOR_NAME ?? (sender.name || email), email };
}

export function readDatabaseUrl(environment) {
  return parseVariables(databaseVariablesSchema, environment).DATABASE_URL;
}

export function readConfig(environment) {
  const schema = serverVariablesSchema.superRefine(requireAndroidVariablesTogether);
  const variables = parseVariables(schema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    authSecret: variables.AUTH_SECRET,
    uploadDirectory: variables.UPLOAD_DIRECTORY,
    pushSenderModule: variables.PUSH_SENDER_MODULE,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    operator: resolveOperator(variables),
    minAppVersion: variables.MIN_APP_VERSION,
    appLinks: {
      appStoreUrl: variables.APP_STORE_URL,
      playStoreUrl: variables.PLAY_STORE_URL,
      iosAppId: variables.IOS_APP_ID,
      androidPackage: variables.ANDROID_PACKAGE,
      androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
  };
}
