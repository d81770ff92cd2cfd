import { profileEndpoints, profileInputSchema } from '@atobanashi/contract/features/profiles';
import { useLingui } from '@lingui/react/macro';
import { usePreventRemove } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useSaveForm } from '../../core/forms/use-save-form';
import type { ScreenProps } from '../../core/navigation';
import { Button } from '../../ui/Button';
import { FormBody } from '../../ui/form/FormBody';
import { SaveError } from '../../ui/form/SaveError';
import { useDiscardPrompt } from '../../ui/form/use-discard-prompt';
import { Screen } from '../../ui/Screen';
import { saveAvatar, type AvatarChange } from './AvatarPicker';
import { ProfileFields } from './ProfileFields';

export const EditProfileScreen = observer(function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const { user, callApi } = account;
  const confirmDiscard = useDiscardPrompt();
  const [avatarChange, setAvatarChange] = useState<AvatarChange>();

  const { form, submitForm, isSaving, saveError } = useSaveForm({
    schema: profileInputSchema,
    defaultValues: { nickname: user.nickname, mbti: user.mbti },
    async saveValues(values) {
      account.setUser(await callApi(profileEndpoints.updateProfile, values));
      if (avatarChange !== undefined) account.setUser(await saveAvatar(callApi, avatarChange));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const hasChanges = form.formState.isDirty || avatarChange !== undefined;
  usePreventRemove(hasChanges && !isSaving, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );

  return (
    <Screen
      title={t`Edit profile`}
      footer={
        <>
          <SaveError error={saveError} />
          <Button
            label={t`Save`}
            isBusy={isSaving}
            isDisabled={!account.canWrite}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormBody control={form.control}>
        <ProfileFields
          control={form.control}
          savedAvatarUrl={user.avatarUrl}
          avatarChange={avatarChange}
          onAvatarChange={setAvatarChange}
        />
      </FormBody>
    </Screen>
  );
});
