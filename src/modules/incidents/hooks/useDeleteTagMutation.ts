import {useMutation} from '@tanstack/react-query';
import {useTagRepository} from './useTagRepository';

export function useDeleteTagMutation() {
  const tagRepository = useTagRepository();
  return useMutation({
    mutationFn: (tagId: string) => tagRepository.deleteTag(tagId),
  });
}
