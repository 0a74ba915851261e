import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { AccountTypeField } from '@/components/accounts/AccountTypeField';
import { AvatarEditor } from '@/components/accounts/AvatarEditor';
import { CityField } from '@/components/cities/CityField';
import { KeywordsField } from '@/components/compose/KeywordsField';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { LabeledField } from '@/components/ui/LabeledField';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { profileSchema } from '@/domain/accounts/accountSchemas';
import type { City } from '@/domain/cities/cities';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useUpdateProfileMutation } from '@/hooks/accounts/useProfile';

const formSchema = profileSchema.extend({ city: z.custom<City | null>() });

export function EditProfileScreen({ navigation }: MemberScreenProps<'EditProfile'>): ReactElement {
  const { displayName, accountType, bio, website, keywords, city } = useOwnAccount().profile;
  const updateMutation = useUpdateProfileMutation();
  const { control, handleSubmit, formState } = useForm<z.infer<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName, accountType, bio, website, keywords, city },
  });
  const submitForm = handleSubmit(({ city: newCity, ...values }) =>
    updateMutation.mutate({ ...values, cityId: newCity?.id }),
  );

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
        <Controller
          control={control}
          name="city"
          render={({ field }) => (
            <CityField
              city={field.value}
              onChange={field.onChange}
              hint="Shown on your journal and used in search."
            />
          )}
        />
        <Controller
          control={control}
          name="keywords"
          render={({ field }) => (
            <LabeledField label="Keywords">
              <KeywordsField keywords={field.value} onChange={field.onChange} />
              <Text variant="footnote" color="textSecondary">
                People find you by these in search.
              </Text>
            </LabeledField>
          )}
        />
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
