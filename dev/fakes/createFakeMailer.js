/**
 * Creates an in-memory mailer with the `sendMail` method of a nodemailer transport.
 *
 * @param onSend Called with each accepted message.
 */
export function createFakeMailer({ onSend } = {}) {
  const sentMessages = [];
  let isFailing = false;

  return {
    sentMessages,

    async sendMail(message) {
      if (isFailing) throw new Error(`The fake mailer is set to fail: to=${message.to}`);
      sentMessages.push(message);
      onSend?.(message);
      return { accepted: [message.to], rejected: [] };
    },

    setFailing(shouldFail) {
      isFailing = shouldFail;
    },

    /** Returns the six-digit code in the subject of the newest message to `email`. */
    getVerificationCode(email) {
      const message = sentMessages.findLast(({ to }) => to === email);
      if (!message) throw new Error(`No message was sent to email=${email}`);
      return message.subject.match(/\d{6}/)[0];
    },
  };
}
