import {useMutation} from '@tanstack/react-query';
import {useTagRepository} from './useTagRepository';

/** Renames the tag `renamedTagId`, or adds a tag if it is undefined. */
export function useSaveTagMutation(renamedTagId: string | undefined) {
  const tagRepository = useTagRepository();
  return useMutation({
    mutationFn: async (label: string) =>
      renamedTagId === undefined
        ? tagRepository.addTag(label)
        : tagRepository.renameTag(renamedTagId, label),
  });
}
