import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { chooseFiles } from '@/device/file-chooser';
import type { FileSource } from '@/device/local-file';
import { prepareFile, type ReadyFile, type RefusedFile } from '@/services/uploads';

export interface FileChoiceRules {
  /** How many more files there is room for. */
  room: number;
  /** Pictures are scaled down to this many pixels on their longer side. */
  maxEdge: number;
  /** What a file that finds no room is told. */
  noRoom: string;
}

export interface FileChoice {
  isDenied: boolean;
  ready: ReadyFile[];
  refused: RefusedFile[];
}

async function chooseAndCheck(
  source: FileSource,
  { room, maxEdge, noRoom }: FileChoiceRules,
): Promise<FileChoice> {
  const chosen = await chooseFiles(source, room);
  const choice: FileChoice = { isDenied: chosen === 'denied', ready: [], refused: [] };
  // One at a time: a decoded photo can take 200 MB.
  for (const file of chosen === 'denied' ? [] : chosen) {
    const result =
      choice.ready.length < room ? await prepareFile(file, maxEdge) : { name: file.name, problem: noRoom };
    if ('problem' in result) choice.refused.push(result);
    else choice.ready.push(result);
  }
  return choice;
}

const mutationKey = ['file-choice'];

/** A form that is saved meanwhile would leave those files out. */
export const useIsPreparingFiles = (): boolean => useIsMutating({ mutationKey }) > 0;

export function useFileChoice(rules: FileChoiceRules): UseMutationResult<FileChoice, Error, FileSource> {
  return useMutation({ mutationKey, mutationFn: (source) => chooseAndCheck(source, rules), gcTime: 0 });
}
