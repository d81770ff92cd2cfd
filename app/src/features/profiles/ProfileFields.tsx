import { MBTI_TYPES } from '@atobanashi/contract/core/mbti';
import { NICKNAME_LIMIT, type ProfileInput } from '@atobanashi/contract/features/profiles';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { ChipField } from '../../ui/form/ChipField';
import { TextField } from '../../ui/form/TextField';
import { AvatarPicker, type AvatarChange } from './AvatarPicker';

interface ProfileFieldsProps {
  control: Control<ProfileInput>;
  savedAvatarUrl: string | null;
  avatarChange: AvatarChange;
  onAvatarChange(change: AvatarChange): void;
}

export function ProfileFields({
  control,
  savedAvatarUrl,
  avatarChange,
  onAvatarChange,
}: ProfileFieldsProps): ReactNode {
  const { t } = useLingui();
  const nickname = useWatch({ control, name: 'nickname' }).trim();
  const mbtiOptions = [
    { value: null, label: t`Unset` },
    ...MBTI_TYPES.map((type) => ({ value: type, label: type })),
  ];
  return (
    <>
      <AvatarPicker
        nickname={nickname}
        savedAvatarUrl={savedAvatarUrl}
        change={avatarChange}
        onChange={onAvatarChange}
      />
      <TextField
        control={control}
        name="nickname"
        label={t`Nickname`}
        limit={NICKNAME_LIMIT}
        hint={t`Use a name that you don't use on dating apps.`}
        autoComplete="off"
        autoCapitalize="none"
      />
      <ChipField control={control} name="mbti" label={t`MBTI type`} options={mbtiOptions} isGrid />
    </>
  );
}
