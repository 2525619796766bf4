import type {PushGateway} from '../src/adapters/push/types.js';
import type {Clock} from '../src/dependencies.js';
import {DAILY_LIMITS} from '../src/profiles/dailyLimits.js';
import {getLocalDay} from '../src/utils/time.js';

/** Logs each push, refuses those past the daily limit (by UTC day), and passes the rest on so that the app shows them. */
export function createFakePushGateway(
  delivery: PushGateway,
  clock: Clock,
  log: (line: string) => void,
): PushGateway {
  const deliveryCounts = new Map<string, number>();
  return {
    register: token => delivery.register(token),

    async send(userId, payload) {
      const key = `${userId} ${getLocalDay(clock.now(), 'UTC')}`;
      const isDelivered =
        (deliveryCounts.get(key) ?? 0) < DAILY_LIMITS.push &&
        (await delivery.send(userId, payload));
      if (isDelivered) {
        deliveryCounts.set(key, (deliveryCounts.get(key) ?? 0) + 1);
      }
      log(
        `Push to ${userId} (${isDelivered ? 'delivered' : 'not delivered'}): ${
          payload.title
        }: ${payload.body}`,
      );
      return isDelivered;
    },
  };
}
