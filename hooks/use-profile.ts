import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/dependencies-context';
import { useSession } from '@/contexts/session-context';
import type { User } from '@/domain/schemas/user';
import { fetchProfile, updateProfile } from '@/services/profile';
import type { ProfileUpdate } from '@/services/profile';
import { getDinerQueryKey } from '@/services/query-client';

export const getProfileQueryKey = (uid: string | null) => getDinerQueryKey(uid, 'profile');

export function useProfile() {
  const { connection } = useDependencies();
  const { uid } = useSession();

  return useQuery({
    queryKey: getProfileQueryKey(uid),
    queryFn: uid ? () => fetchProfile(connection, uid) : skipToken,
  });
}

export function useUpdateProfile(profile: User) {
  const { connection } = useDependencies();
  const queryClient = useQueryClient();
  const queryKey = getProfileQueryKey(profile.id);

  return useMutation({
    mutationFn: (update: ProfileUpdate) => updateProfile(connection, profile.id, update),
    onSuccess: async (_result, { name, phone }) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<User>(queryKey, { ...profile, name, phone });
    },
  });
}
