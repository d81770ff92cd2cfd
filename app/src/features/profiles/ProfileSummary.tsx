import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../core/context';
import { useRootNavigation } from '../../core/navigation';
import { Avatar } from '../../ui/Avatar';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/tokens';

export const ProfileSummary = observer(function ProfileSummary(): ReactNode {
  const { t } = useLingui();
  const { user } = useAccount();
  const navigation = useRootNavigation();
  return (
    <Row gap="lg" style={styles.summary}>
      <Avatar author={user} size={64} />
      <Column isFlexible>
        <Text variant="heading" numberOfLines={2}>
          {user.nickname}
        </Text>
        <Row isWrapping style={styles.details}>
          {user.mbti && <Tag tone="strong" label={user.mbti} />}
          <Chip
            role="button"
            icon={Pencil}
            label={t`Edit profile`}
            isSelected={false}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Row>
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACE.page, paddingVertical: SPACE.sm },
  details: { columnGap: SPACE.sm },
});
