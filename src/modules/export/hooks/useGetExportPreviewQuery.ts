import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useIncidentRepository} from '@modules/incidents/hooks/useIncidentRepository';
import {INCIDENTS_QUERY_KEY} from '@modules/incidents/types/queryKeys';
import {readExportPreview} from '../services/readExportPreview';
import type {ExportSelection} from '../types/ExportLog';

export function useGetExportPreviewQuery({
  range,
  includesUntagged,
}: ExportSelection) {
  const incidentRepository = useIncidentRepository();
  return useQuery({
    queryKey: [INCIDENTS_QUERY_KEY, 'exportPreview', range],
    queryFn: ({signal}) => readExportPreview(incidentRepository, range, signal),
    select: ({all, tagged}) => ({
      summary: includesUntagged ? all : tagged,
      unfilteredCount: all.incidentCount,
    }),
    placeholderData: keepPreviousData,
    // A cached preview would show outdated figures during a long read.
    gcTime: 0,
  });
}
