import { translate } from './i18n/translate.js';

/**
 * Sends the `subject` and `body` of the translation section `template`. Resolves with whether the
 * mail server accepted the message, and logs a failure.
 */
export async function sendEmail({ mailer, logger }, { to, language, template, values }) {
  try {
    await mailer.sendMail({
      to,
      subject: translate(language, `${template}.subject`, values),
      text: translate(language, `${template}.body`, values),
    });
    return true;
  } catch (error) {
    // The message of an SMTP error can quote the email, which can contain a code.
    const details = { template, errorCode: error.code, smtpStatus: error.responseCode };
    logger.error(details, 'Email failed');
    return false;
  }
}
