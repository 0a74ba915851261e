import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { ProfileView } from '@/domain/accounts/accountViews';
import { postDetailsSchema } from '@/domain/media/mediaSchemas';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { UserFacingError } from '@/services/api/apiErrors';
import type { ApiInputs } from '@/services/api/createApiClient';
import { pickPhotos } from '@/services/library/pickPhotos';
import { showErrorToast } from '@/stores/toastStore';
import { checkFreeSpace, importFiles } from '@/stores/uploads/localMedia';

export function useProfileQuery(handle: string): UseQueryResult<ProfileView, unknown> {
  return useQuery(useSession().trpc.accounts.getProfile.queryOptions({ handle }));
}

export function useUpdateProfileMutation(): UseMutationResult<
  void,
  Error,
  ApiInputs['accounts']['updateProfile']
> {
  const { api, trpc, queryClient } = useSession();
  return useMutation({
    mutationFn: (values) => api.accounts.updateProfile.mutate(values),
    onSuccess: () => queryClient.invalidateQueries(trpc.accounts.pathFilter()),
  });
}

/** Picks a photo and queues it. The server makes it the avatar once it is ready. */
export function useChangeAvatarMutation(): UseMutationResult<void, Error, void> {
  const { fileStore } = useServices();
  const { uploadStore } = useSession();
  return useMutation({
    mutationFn: async () => {
      await checkFreeSpace(fileStore);
      const { imported, refused } = await importFiles(fileStore, await pickPhotos({ isMultiple: false }));
      if (refused[0])
        throw new UserFacingError(`the avatar file "${refused[0].name}" was refused`, refused[0].message);
      if (imported.length === 0) return;
      const details = postDetailsSchema.parse({ audience: { privacy: 'public' } });
      await uploadStore.addPost(
        { id: randomUUID(), purpose: 'avatar', details, createdAtMs: Date.now() },
        imported,
      );
    },
    onError: (error) => showErrorToast(error),
  });
}

export function useRemoveAvatarMutation(): UseMutationResult<void, Error, void> {
  const { api, trpc, queryClient } = useSession();
  return useActionMutation({
    mutationFn: () => api.accounts.removeAvatar.mutate(),
    onSuccess: () => queryClient.invalidateQueries(trpc.accounts.pathFilter()),
  });
}
