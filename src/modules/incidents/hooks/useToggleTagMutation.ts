import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/showToast';
import {useIncidentRepository} from './useIncidentRepository';

/** Toggles against the stored tags, because the rendered ones lag behind rapid taps. */
export function useToggleTagMutation(incidentId: string) {
  const {t} = useTranslation();
  const incidentRepository = useIncidentRepository();
  return useMutation({
    mutationFn: async (tagId: string) =>
      incidentRepository.updateIncidents([incidentId], ({tagIds}) => ({
        tagIds: tagIds.includes(tagId)
          ? tagIds.filter(id => id !== tagId)
          : [...tagIds, tagId],
      })),
    onError: () => showToast('error', t('incident.tags.failed')),
  });
}
