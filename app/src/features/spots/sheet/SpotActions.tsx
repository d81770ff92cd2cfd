import type { Spot } from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount, useApp } from '../../../core/context';
import { useRootNavigation } from '../../../core/navigation';
import { Chip } from '../../../ui/Chip';
import { CountButton } from '../../../ui/content/CountButton';
import { SaveError } from '../../../ui/form/SaveError';
import { Column, Row } from '../../../ui/Layout';
import { useSheet } from '../../../ui/sheet/SheetProvider';
import { SPACE } from '../../../ui/tokens';
import { getDeviceMapUrl, LINK_FAILURE_MESSAGE } from './map-links';
import { TellFriendSheet } from './TellFriendSheet';
import { useSpotLike } from './use-spot-like';

export const SpotActions = observer(function SpotActions({ spot }: { spot: Spot }): ReactNode {
  const { t } = useLingui();
  const { platform } = useApp();
  const { canWrite, isModerator } = useAccount();
  const navigation = useRootNavigation();
  const { openSheet, closeSheet } = useSheet();
  const like = useSpotLike(spot);
  const link = useMutation({ mutationFn: platform.openLink });

  function openEditor(): void {
    closeSheet();
    navigation.navigate('EditSpot', { id: spot.id });
  }

  const actions = [
    { icon: Navigation, label: t`Open in maps`, onPress: () => link.mutate(getDeviceMapUrl(spot)) },
    {
      icon: ShieldCheck,
      label: t`Tell a friend`,
      onPress: () => openSheet(<TellFriendSheet spot={spot} />),
    },
  ];
  if (isModerator) actions.push({ icon: Pencil, label: t`Edit spot`, onPress: openEditor });

  return (
    <Column gap="sm">
      <Row isWrapping style={styles.actions}>
        <CountButton
          icon={Heart}
          label={t`Like`}
          count={like.count}
          isOn={like.isOn}
          isDisabled={!canWrite || spot.status !== 'visible'}
          onPress={like.toggleLike}
        />
        {actions.map((action) => (
          <Chip key={action.label} {...action} role="button" isSelected={false} />
        ))}
      </Row>
      <SaveError error={like.error} />
      <SaveError error={link.error} fallback={LINK_FAILURE_MESSAGE} />
    </Column>
  );
});

const styles = StyleSheet.create({ actions: { columnGap: SPACE.sm } });
