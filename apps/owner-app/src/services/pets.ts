import { MAX_PAGE_SIZE, type Paged } from '@pet-clinic/contracts/common';
import type { NewPet, Pet } from '@pet-clinic/contracts/pets';
import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './api/client';
import { queryClient } from './api/query-client';
import { refreshAccountData, SAVED_FOR_ACCOUNT } from './api/saved-queries';
import { type ReadyFile, uploadFile } from './uploads';

export const petsQuery = queryOptions({
  queryKey: ['pets'],
  // An account's pets always fit in one page.
  queryFn: async () => (await api.get<Paged<Pet>>('/pets', { limit: MAX_PAGE_SIZE })).items,
  meta: SAVED_FOR_ACCOUNT,
});

export const usePetList = (): UseQueryResult<Pet[]> => useQuery(petsQuery);

/** Its data is `null` when the account has no such pet. */
export function usePet(id: string | undefined): UseQueryResult<Pet | null> {
  return useQuery({ ...petsQuery, select: (pets) => pets.find((pet) => pet.id === id) ?? null });
}

function changePets(change: (pets: Pet[]) => Pet[]): void {
  queryClient.setQueryData(petsQuery.queryKey, (pets = []) => change(pets));
  void refreshAccountData();
}

/** Adds a pet, or changes the one with this id. */
export function useSavePet(id?: string): UseMutationResult<Pet, Error, NewPet & { photo?: ReadyFile }> {
  return useMutation({
    async mutationFn({ photo, ...details }) {
      const pet = photo ? { ...details, photoKey: await uploadFile(photo.id, photo) } : details;
      return id ? api.patch<Pet>(`/pets/${id}`, pet) : api.post<Pet>('/pets', pet);
    },
    onSuccess: (saved) =>
      changePets((pets) =>
        pets.some((pet) => pet.id === saved.id)
          ? pets.map((pet) => (pet.id === saved.id ? saved : pet))
          : [...pets, saved],
      ),
  });
}

export function useDeletePet(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete(`/pets/${id}`),
    onSuccess: () => changePets((pets) => pets.filter((pet) => pet.id !== id)),
  });
}
