import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { AccountTypeField } from '@/components/accounts/AccountTypeField';
import { AvatarEditor } from '@/components/accounts/AvatarEditor';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { profileSchema, type ProfileValues } from '@/domain/accounts/accountSchemas';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useUpdateProfileMutation } from '@/hooks/accounts/useProfile';

export function EditProfileScreen({ navigation }: MemberScreenProps<'EditProfile'>): ReactElement {
  const { displayName, accountType, bio, website, keywords } = useOwnAccount().profile;
  const updateMutation = useUpdateProfileMutation();
  const { control, handleSubmit, formState } = useForm<ProfileValues>({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName, accountType, bio, website, keywords },
  });
  const submitForm = handleSubmit((values) => updateMutation.mutate(values));

  // Leaving after the render that turns the guard off keeps it from asking.
  useEffect(() => {
    if (updateMutation.isSuccess) navigation.goBack();
  }, [updateMutation.isSuccess, navigation]);

  return (
    <Screen>
      <ScreenHeader title="Edit profile" />
      <ScreenBody>
        <AvatarEditor />
        <FormTextField
          control={control}
          name="displayName"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
        />
        <AccountTypeField control={control} name="accountType" />
        <FormTextField control={control} name="bio" label="Bio" placeholder="What do you make?" multiline />
        <FormTextField
          control={control}
          name="website"
          label="Website"
          placeholder="example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ScreenBody>
      <ScreenFooter>
        {updateMutation.isError && <ErrorNotice error={updateMutation.error} onRetry={submitForm} />}
        <Button label="Save" isLoading={updateMutation.isPending} onPress={submitForm} />
      </ScreenFooter>
      <UnsavedChangesGuard hasChanges={formState.isDirty && !updateMutation.isSuccess} />
    </Screen>
  );
}
