import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {TAGS_QUERY_KEY} from '../types/queryKeys';
import {useTagRepository} from './useTagRepository';

export function useGetTagsQuery() {
  const tagRepository = useTagRepository();
  const {i18n} = useTranslation();
  return useQuery({
    queryKey: [TAGS_QUERY_KEY, i18n.language],
    queryFn: () => tagRepository.listTags(),
  });
}
