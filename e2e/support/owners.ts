import type { Owner } from '@pet-clinic/contracts/identity';
import type { NewPet, Pet } from '@pet-clinic/contracts/pets';
import type { BrowserContext } from '@playwright/test';

import type { ApiCaller } from './api-client';
import { unusedPhone } from '../../backend/testing/world';

export interface TestOwner extends Owner {
  token: string;
  api: ApiCaller;
  addPet: (pet?: Partial<NewPet>) => Promise<Pet>;
}

/** Signs in through the API, and gives a new account its name and city. */
export async function signUpOwner(
  api: ApiCaller,
  { phone = unusedPhone(), name = 'Asha Rao', city = 'Bengaluru' } = {},
): Promise<TestOwner> {
  const { demoCode } = await api.post('/auth/otp', { phone });
  const { token, user, isNew } = await api.post('/auth/verify', { phone, code: demoCode });
  const own = api.as(token);
  return {
    ...(isNew ? await own.patch('/me', { name, city }) : user),
    token,
    api: own,
    addPet: (pet) => own.post('/pets', { name: 'Bruno', species: 'dog', ...pet }),
  };
}

/** Has the app open signed in on its next load, and only that once, so that a sign-out lasts. */
export async function signInBrowser(context: BrowserContext, { token, id }: TestOwner) {
  await context.addInitScript(
    (credentials) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem(`used:${credentials.token}`)) return;
      localStorage.setItem(`used:${credentials.token}`, 'yes');
      localStorage.setItem('credentials', JSON.stringify(credentials));
    },
    { token, accountId: id },
  );
}
