import type { Brand, BrandQuery } from '@pet-clinic/contracts/catalogue';
import { sql } from 'kysely';

import { matching } from './search-terms';
import type { Snapshot } from '../common/backend';

export async function listBrands({ db }: Snapshot, query: BrandQuery): Promise<Brand[]> {
  const wanted = matching(query);
  const { rows } = await sql<Brand>`
    select min(brand) as name from products where not retired ${wanted ? sql`and terms @@ ${wanted}::tsquery` : sql``}
    group by lower(brand) order by lower(brand)`.execute(db);
  return rows;
}
