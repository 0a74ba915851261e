import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { z } from 'zod';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { AudiencePicker } from '@/components/audience/AudiencePicker';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { OptionGroup, ToggleRow } from '@/components/ui/OptionRow';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { newAlbumSchema, type AlbumValues } from '@/domain/albums/albumSchemas';
import { PRIVACY_LEVELS } from '@/domain/visibility/audience';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useCreateAlbumMutation, useUpdateAlbumMutation } from '@/hooks/albums/useAlbumMutations';

export function AlbumEditorScreen({ navigation, route }: MemberScreenProps<'AlbumEditor'>): ReactElement {
  const { album } = route.params;
  const { defaultAudience } = useOwnAccount().settings;
  const createMutation = useCreateAlbumMutation();
  const updateMutation = useUpdateAlbumMutation();
  const mutation = album ? updateMutation : createMutation;
  const { control, handleSubmit, formState } = useForm<AlbumValues>({
    // The form holds every field, so it needs none of the schema's defaults.
    resolver: zodResolver(newAlbumSchema as z.ZodType<AlbumValues, AlbumValues>),
    defaultValues: {
      title: album?.title ?? '',
      isPortfolio: album?.isPortfolio ?? false,
      isDownloadEnabled: album?.isDownloadEnabled ?? false,
      audience: album?.audience ?? defaultAudience,
    },
  });
  const submitForm = handleSubmit(({ audience, ...values }) => {
    if (!album) return createMutation.mutate({ ...values, audience });
    const isAudienceChanged =
      JSON.stringify(audience) !== JSON.stringify(newAlbumSchema.shape.audience.parse(album.audience));
    updateMutation.mutate({
      albumId: album.id,
      changes: isAudienceChanged ? { ...values, audience } : values,
    });
  });

  // Leaving after the render that turns the guard off keeps it from asking.
  const createdAlbumId = createMutation.data?.id;
  useEffect(() => {
    if (createdAlbumId) navigation.replace('Album', { albumId: createdAlbumId });
    else if (mutation.isSuccess) navigation.goBack();
  }, [createdAlbumId, mutation.isSuccess, navigation]);

  return (
    <Screen>
      <ScreenHeader title={album ? 'Edit album' : 'New album'} />
      <ScreenBody>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="Still water"
          autoFocus={!album}
        />
        <OptionGroup>
          <Controller
            control={control}
            name="isPortfolio"
            render={({ field }) => (
              <ToggleRow
                icon="ribbon-outline"
                label="Portfolio"
                description="Pinned to the top of your albums, with a large cover."
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="isDownloadEnabled"
            render={({ field }) => (
              <ToggleRow
                icon="download-outline"
                label="Allow downloads"
                description="Anyone who can see an item can save a full-size copy, with its watermark and without metadata."
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </OptionGroup>
        <Controller
          control={control}
          name="audience"
          render={({ field }) => (
            <AudiencePicker
              audience={field.value}
              levels={PRIVACY_LEVELS}
              note="Items with a stricter audience keep it."
              onChange={field.onChange}
            />
          )}
        />
      </ScreenBody>
      <ScreenFooter>
        {mutation.isError && <ErrorNotice error={mutation.error} onRetry={submitForm} />}
        <Button label={album ? 'Save' : 'Create album'} isLoading={mutation.isPending} onPress={submitForm} />
      </ScreenFooter>
      <UnsavedChangesGuard hasChanges={formState.isDirty && !mutation.isSuccess} />
    </Screen>
  );
}
