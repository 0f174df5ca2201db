import type { Database } from '../../core/database';
import type { NewRow, Row, RowChanges } from '../../core/tables';

export type PlanRow = Row<'plans'>;

/** The terms behind a vendor's price, with the plan as it is now. */
export type PriceTerms = Row<'planPrices'> & Pick<PlanRow, 'studioId' | 'kind' | 'retiredAt'> & { currency: string };

export function insertPlan(db: Database, plan: NewRow<'plans'>): Promise<PlanRow> {
  return db.insertInto('plans').values(plan).returningAll().executeTakeFirstOrThrow();
}

/** Finds no plan that is retired. */
export function lockPlan(db: Database, studioId: string, id: string): Promise<PlanRow | undefined> {
  return db
    .selectFrom('plans')
    .selectAll()
    .where('id', '=', id)
    .where('studioId', '=', studioId)
    .where('retiredAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function updatePlan(db: Database, id: string, changes: RowChanges<'plans'>): Promise<PlanRow> {
  return db.updateTable('plans').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

export function listPlansOnSale(db: Database, studioId: string): Promise<PlanRow[]> {
  return db
    .selectFrom('plans')
    .selectAll()
    .where('studioId', '=', studioId)
    .where('retiredAt', 'is', null)
    .orderBy('priceCents')
    .orderBy('id')
    .execute();
}

export function listUnregisteredPlans(db: Database, limit: number): Promise<(PlanRow & { currency: string })[]> {
  return db
    .selectFrom('plans')
    .innerJoin('studios', 'studios.id', 'plans.studioId')
    .selectAll('plans')
    .select('studios.currency')
    .where('plans.providerPriceId', 'is', null)
    .where('plans.retiredAt', 'is', null)
    .orderBy('plans.createdAt', 'desc')
    .limit(limit)
    .execute();
}

export async function retirePlansOf(db: Database, studioId: string, retiredAt: Date): Promise<void> {
  await db
    .updateTable('plans')
    .set({ retiredAt })
    .where('studioId', '=', studioId)
    .where('retiredAt', 'is', null)
    .execute();
}

export async function insertPlanPrice(db: Database, price: NewRow<'planPrices'>): Promise<void> {
  await db.insertInto('planPrices').values(price).execute();
}

/** Holds off the plan's retirement, so that a studio that is closing can't miss a pass that is being bought. */
export function lockPriceTerms(db: Database, providerPriceId: string): Promise<PriceTerms | undefined> {
  return db
    .selectFrom('planPrices')
    .innerJoin('plans', 'plans.id', 'planPrices.planId')
    .innerJoin('studios', 'studios.id', 'plans.studioId')
    .selectAll('planPrices')
    .select(['plans.studioId', 'plans.kind', 'plans.retiredAt', 'studios.currency'])
    .where('planPrices.providerPriceId', '=', providerPriceId)
    .forShare('plans')
    .executeTakeFirst();
}
