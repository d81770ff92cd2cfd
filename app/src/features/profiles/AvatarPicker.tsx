import { AVATAR_SIZE, profileEndpoints, type User } from '@atobanashi/contract/features/profiles';
import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CallApi } from '../../core/api';
import { useApp } from '../../core/context';
import type { PickedImage } from '../../platform/platform';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';

/** A new image, null to remove the avatar, or undefined to keep it. */
export type AvatarChange = PickedImage | null | undefined;

export function saveAvatar(callApi: CallApi, image: PickedImage | null): Promise<User> {
  if (image === null) return callApi(profileEndpoints.deleteAvatar, {});
  return callApi(
    profileEndpoints.uploadAvatar,
    {},
    { upload: { bytes: image.jpegBytes, mediaType: 'image/jpeg' } },
  );
}

interface AvatarPickerProps {
  nickname: string;
  savedAvatarUrl: string | null;
  change: AvatarChange;
  onChange(change: AvatarChange): void;
}

export function AvatarPicker({
  nickname,
  savedAvatarUrl,
  change,
  onChange,
}: AvatarPickerProps): ReactNode {
  const { t } = useLingui();
  const { platform } = useApp();
  const showToast = useToast();
  const avatarUrl = change === undefined ? savedAvatarUrl : null;

  async function pickImage(): Promise<void> {
    try {
      const image = await platform.pickSquareImage(AVATAR_SIZE * 2);
      if (image) onChange(image);
    } catch {
      showToast(t`Couldn't open that image. Try another.`);
    }
  }

  return (
    <Column gap="xs" style={styles.container}>
      <Avatar author={{ nickname, avatarUrl }} previewUri={change?.uri} size={88} />
      <Row isWrapping>
        <Button variant="plain" icon={Camera} label={t`Choose an image`} onPress={pickImage} />
        {change || avatarUrl ? (
          <Button variant="plain" label={t`Remove image`} onPress={() => onChange(null)} />
        ) : null}
      </Row>
      <Text variant="caption" color="textMuted" isCentered>
        {t`Optional. A picture that doesn't identify you is best.`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
