import { translate } from '../i18n/translate.js';

/** Returns the `subject` and `text` of the translation section `template`. */
export function renderEmail(language, template, values) {
  return {
    subject: translate(language, `${template}.subject`, values),
    text: translate(language, `${template}.body`, values),
  };
}

/** Resolves with whether the mail server accepted the message, and logs a failure. */
export async function sendEmail({ mailer, logger }, { to, subject, text }) {
  try {
    await mailer.sendMail({ to, subject, text });
    return true;
  } catch (error) {
    // The message of an SMTP error can quote the email, which can contain a code.
    logger.error({ errorCode: error.code, smtpStatus: error.responseCode }, 'Email failed');
    return false;
  }
}
