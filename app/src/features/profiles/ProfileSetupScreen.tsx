import { ApiError } from '@atobanashi/contract/core/errors';
import {
  profileEndpoints,
  profileInputSchema,
  type ProfileInput,
  type User,
} from '@atobanashi/contract/features/profiles';
import { useLingui } from '@lingui/react/macro';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import type { CallApi } from '../../core/api';
import { useApp } from '../../core/context';
import { useSaveForm } from '../../core/forms/use-save-form';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/form/Checkbox';
import { FormBody } from '../../ui/form/FormBody';
import { SaveError } from '../../ui/form/SaveError';
import { useDiscardPrompt } from '../../ui/form/use-discard-prompt';
import { MenuRow } from '../../ui/MenuRow';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { useToast } from '../../ui/Toast';
import { CommunityRules } from '../auth/CommunityRules';
import { PageLinks } from '../pages/PageLinks';
import { saveAvatar, type AvatarChange } from './AvatarPicker';
import { ProfileFields } from './ProfileFields';

async function saveProfile(callApi: CallApi, values: ProfileInput): Promise<User> {
  try {
    return await callApi(profileEndpoints.createProfile, { ...values, ageConfirmed: true });
  } catch (error) {
    // An earlier request with other values created the profile, and its response was lost.
    const hasProfile =
      error instanceof ApiError && error.code === 'already_exists' && !error.fields;
    if (!hasProfile) throw error;
    return callApi(profileEndpoints.updateProfile, values);
  }
}

export function ProfileSetupScreen(): ReactNode {
  const { t } = useLingui();
  const { session } = useApp();
  const { openSheet } = useSheet();
  const showToast = useToast();
  const confirmDiscard = useDiscardPrompt();
  const [avatarChange, setAvatarChange] = useState<AvatarChange>();
  const [isAgeConfirmed, setIsAgeConfirmed] = useState(false);

  async function createProfile(values: ProfileInput): Promise<void> {
    let user = await saveProfile(session.callApi, values);
    try {
      if (avatarChange) user = await saveAvatar(session.callApi, avatarChange);
    } catch {
      showToast(t`Couldn't save the image. You can add it from My page.`);
    }
    await session.completeProfile(user);
  }

  const { form, submitForm, isSaving, saveError } = useSaveForm({
    schema: profileInputSchema,
    defaultValues: { nickname: '', mbti: null },
    saveValues: createProfile,
  });

  const hasInput = form.formState.isDirty || Boolean(avatarChange);

  function leaveSetup(): void {
    if (hasInput) confirmDiscard(() => session.signOut());
    else void session.signOut();
  }

  function showRules(): void {
    openSheet(
      <Sheet title={t`Community rules`}>
        <CommunityRules />
      </Sheet>,
    );
  }

  return (
    <Screen
      title={t`Set up your profile`}
      onBack={leaveSetup}
      footer={
        <>
          <SaveError error={saveError} />
          <Checkbox
            label={t`I am 18 or over and accept the rules`}
            isChecked={isAgeConfirmed}
            onChange={setIsAgeConfirmed}
          />
          <Button
            label={t`Get started`}
            isBusy={isSaving}
            isDisabled={!isAgeConfirmed}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormBody control={form.control}>
        <ProfileFields
          control={form.control}
          savedAvatarUrl={null}
          avatarChange={avatarChange}
          onAvatarChange={setAvatarChange}
        />
        <MenuRow icon={ScrollText} label={t`Community rules`} hasChevron onPress={showRules} />
        <PageLinks names={['terms', 'privacy']} />
      </FormBody>
    </Screen>
  );
}
