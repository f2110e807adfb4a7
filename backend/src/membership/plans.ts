import type { Plan, PlanPush } from '@pet-clinic/contracts/membership';

import type { Snapshot } from '../common/backend';
import { notFound } from '../common/refusal';

export function listPlans({ db }: Snapshot): Promise<Plan[]> {
  return db
    .selectFrom('plans')
    .selectAll()
    .where('retired', '=', false)
    .orderBy('pricePaise')
    .orderBy('id')
    .execute();
}

/** Finds a retired plan too, since the store may have charged for it just before it went. */
export function requirePlan({ db }: Snapshot, id: string): Promise<Plan> {
  return db
    .selectFrom('plans')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('plan'));
}

/** Members keep the name and percentages that they bought. */
export function putPlan({ db }: Snapshot, id: string, plan: PlanPush): Promise<Plan> {
  const columns = { ...plan, discounts: JSON.stringify(plan.discounts) };
  return db
    .insertInto('plans')
    .values({ id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .returningAll()
    .executeTakeFirstOrThrow();
}
