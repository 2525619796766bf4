import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import {NOTIFICATIONS_KEY} from '@/api/accountKeys';
import {useApi} from '@/api/ApiContext';
import {
  markNotificationsRead,
  type NotificationSelection,
  type UnreadCount,
} from '@/api/generated/api';

export function useMarkNotificationsRead(): UseMutationResult<
  UnreadCount,
  Error,
  NotificationSelection
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: selection => markNotificationsRead(selection, api),
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: NOTIFICATIONS_KEY}),
  });
}
