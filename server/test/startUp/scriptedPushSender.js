/**
 * A PUSH_SENDER_MODULE that prints each attempt as JSON. The prefix of `deviceToken` selects the
 * outcome: `failing`, `hanging` or `unregistered`. Any other token succeeds.
 */
export default {
  async send(deviceToken, payload, options) {
    process.stdout.write(`push ${JSON.stringify({ deviceToken, payload, options })}\n`);
    if (deviceToken.startsWith('failing')) throw new Error('The push service answered 500');
    if (deviceToken.startsWith('hanging')) await new Promise(() => {});
    if (deviceToken.startsWith('unregistered')) {
      throw Object.assign(new Error('The push service answered 410'), {
        code: 'token_unregistered',
      });
    }
  },
};
