import { setTimeout as sleep } from 'node:timers/promises';

/** A PUSH_SENDER_MODULE that prints each attempt, and then takes SEND_DELAY_MS to resolve. */
export default {
  async send(deviceToken, { type }) {
    process.stdout.write(`push ${deviceToken} ${type}\n`);
    await sleep(Number(process.env.SEND_DELAY_MS));
  },
};
