import { MAX_PAGE_SIZE } from '@pet-clinic/contracts/common';
import type { HealthRecord } from '@pet-clinic/contracts/records';

import { type PagedOptions, pagedQuery } from './api/paged-query';
import { SAVED_FOR_ACCOUNT } from './api/saved-queries';

/** A pet's timeline, newest first. */
export function recordListQuery(petId: string): PagedOptions<HealthRecord> {
  return pagedQuery({
    queryKey: ['records', petId],
    path: `/pets/${petId}/records`,
    params: { limit: MAX_PAGE_SIZE },
    meta: SAVED_FOR_ACCOUNT,
  });
}
