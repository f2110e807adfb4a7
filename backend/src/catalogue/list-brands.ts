import type { Brand, BrandQuery } from '@pet-clinic/contracts/catalogue';
import { sql } from 'kysely';

import { matching } from './search-terms';
import type { Snapshot } from '../common/backend';

/** Products of one brand, category and species all pass or all fail the filter, so one stands for the rest. */
export async function listBrands({ db }: Snapshot, query: BrandQuery): Promise<Brand[]> {
  const wanted = matching(query);
  const { rows } = await sql<Brand>`
    with recursive kinds as (
      (select brand, category, species, terms from products where not retired order by 1, 2, 3 limit 1)
      union all
      select next.* from kinds, lateral (
        select brand, category, species, terms from products
        where not retired and (brand, category, species) > (kinds.brand, kinds.category, kinds.species)
        order by 1, 2, 3 limit 1) next)
    select min(brand) as name from kinds ${wanted ? sql`where terms @@ ${wanted}::tsquery` : sql``}
    group by lower(brand) order by lower(brand)`.execute(db);
  return rows;
}
