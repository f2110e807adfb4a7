import { API_PREFIX } from '@pet-clinic/contracts/common';

import { apiOrigin } from '@/device/api-origin';

/** The full address of an API path, for what is loaded without axios, such as pictures. */
export const apiAddress = (path = ''): string => `${apiOrigin.replace(/\/+$/, '')}${API_PREFIX}${path}`;
