import type { Author } from '@atobanashi/contract/core/content';
import { takeCharacters } from '@atobanashi/contract/core/text';
import { Image } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useApp } from '../core/context';
import { Icon } from './Icon';
import { useColors } from './theme';
import { AVATAR_COLORS, LIGHT_COLORS, RADIUS } from './tokens';

interface AvatarProps {
  /** Null for a deleted user. */
  author: Pick<Author, 'nickname' | 'avatarUrl'> | null;
  size?: number;
  /** A picked image that has not been uploaded yet. */
  previewUri?: string;
}

function getAvatarColor(nickname: string): string | undefined {
  const checksum = Array.from(nickname).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

export function Avatar({ author, size = 38, previewUri }: AvatarProps): ReactNode {
  const { config } = useApp();
  const colors = useColors();
  const nickname = author?.nickname;
  const uri = previewUri ?? (author?.avatarUrl ? config.serverUrl + author.avatarUrl : undefined);
  const backgroundColor = nickname ? getAvatarColor(nickname) : colors.surfaceMuted;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {nickname ? (
        <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.42 }]}>
          {takeCharacters(nickname, 1).toUpperCase()}
        </Text>
      ) : (
        <Icon icon={UserRound} size={size * 0.5} color="outline" />
      )}
      {uri !== undefined && <Image source={uri} alt="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.full,
  },
  initial: { color: LIGHT_COLORS.surface, fontWeight: '600' },
});
