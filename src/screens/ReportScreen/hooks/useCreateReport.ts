import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {useApi} from '@/api/ApiContext';
import {createReport, type NewReport, type Report} from '@/api/generated/api';

export function useCreateReport(): UseMutationResult<Report, Error, NewReport> {
  const api = useApi();
  return useMutation({mutationFn: report => createReport(report, api)});
}
