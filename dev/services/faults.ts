import { setTimeout as sleep } from 'node:timers/promises';

import type { Router } from 'express';
import type { z } from 'zod';

import { faultRuleSchema } from './faultRule';

/** Lets tests and the preview make any fake service slow or failing. */
export function addFaultRoutes(router: Router): void {
  const rules = new Map<string, z.infer<typeof faultRuleSchema>>();

  router.put('/faults/:ruleId', (request, response) => {
    rules.set(request.params.ruleId, faultRuleSchema.parse(request.body));
    response.sendStatus(204);
  });
  router.delete('/faults/:ruleId', (request, response) => {
    rules.delete(request.params.ruleId);
    response.sendStatus(204);
  });
  router.use(async (request, response, next) => {
    const rule = [...rules.values()].find(
      ({ pathPrefix, match }) =>
        request.path.startsWith(pathPrefix) &&
        (decodeURIComponent(request.url) + JSON.stringify(request.body)).includes(match),
    );
    if (rule) await sleep(rule.delayMs);
    if (rule?.response) response.status(rule.response.status).send(rule.response.body);
    else next();
  });
}
