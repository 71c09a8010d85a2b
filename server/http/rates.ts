import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { mapTable } from '../../src/utils/contract/fields/fieldTable';
import { LIMITS } from '../../src/utils/contract/fields/limits';
import { counted, numeral } from '../../src/utils/contract/common/phrases';
import type { Config } from '../config';
import { Refusal } from './refusal';

type Kind = keyof typeof LIMITS.hourly;
type CountHourly = (reply: FastifyReply, kind: Kind, times: number) => Promise<void>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The hourly limit that it counts towards, whether it succeeds or is refused. */
    hourly?: Kind;
  }
  interface FastifyInstance {
    /** Counts one request several times towards an hourly limit. */
    countHourly: CountHourly;
  }
}

/** One household has a whole IPv6 /64, so that is one client. */
export const clientOf = (request: FastifyRequest): string => normalizeIP(request.ip);

export async function limitRates(app: FastifyInstance, config: Config): Promise<void> {
  const isOn = config.rateLimitPerMinute > 0;
  await app.register(rateLimit, {
    global: isOn,
    allowList: () => !isOn,
    max: config.rateLimitPerMinute,
    timeWindow: '1 minute',
  });

  const keyGenerator = (request: FastifyRequest): string => request.viewerId || clientOf(request);
  const limiters = mapTable(LIMITS.hourly, (max) =>
    app.createRateLimit({ max, timeWindow: '1 hour', keyGenerator }),
  );
  app.decorate('countHourly', async (reply, kind, times) => {
    for (let left = times; left > 0; left--) {
      const count = await limiters[kind](reply.request);
      if (count.isAllowed || !count.isExceeded) continue;
      reply.header('retry-after', count.ttlInSeconds);
      const wait = counted(Math.ceil(count.ttlInSeconds / 60), 'minute');
      throw new Refusal(
        429,
        'rate_limited',
        `The limit is ${numeral(count.max)} ${kind} an hour. Try again in ${wait}.`,
      );
    }
  });
  app.addHook('preHandler', async ({ routeOptions }, reply) => {
    if (routeOptions.config.hourly) await app.countHourly(reply, routeOptions.config.hourly, 1);
  });
}
