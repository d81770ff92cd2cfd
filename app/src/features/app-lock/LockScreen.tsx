import { useLingui } from '@lingui/react/macro';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, ScrollView, View } from 'react-native';
import { useApp } from '../../core/context';
import { BrandMark } from '../../ui/BrandMark';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';

interface LockScreenProps {
  /** False while the app is only inactive, when the screen shows the brand mark alone. */
  isLocked: boolean;
  onUnlock(): void;
}

export function LockScreen({ isLocked, onUnlock }: LockScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cover}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.mark}>
          <BrandMark size={88} />
        </View>
        {isLocked && <UnlockControls onUnlock={onUnlock} />}
      </ScrollView>
    </View>
  );
}

function exitApp(): boolean {
  BackHandler.exitApp();
  return true;
}

function UnlockControls({ onUnlock }: Pick<LockScreenProps, 'onUnlock'>): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { session } = useApp();
  // Confirmed in place, because the lock would cover a sheet.
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  // Neither the keyboard nor Android's Back button may act on the covered screen.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', exitApp);
    return () => subscription.remove();
  }, []);

  if (isConfirmingSignOut) {
    return (
      <Column gap="md">
        <Text role="alert" isCentered style={styles.warning}>
          {t`Drafts and other data saved on this device will be erased. Your posts stay.`}
        </Text>
        <Button variant="danger" label={t`Sign out`} onPress={() => session.signOut()} />
        <Button
          variant="secondary"
          label={t`Cancel`}
          onPress={() => setIsConfirmingSignOut(false)}
        />
      </Column>
    );
  }
  return (
    <Column gap="md">
      <Button icon={LockKeyhole} label={t`Unlock`} onPress={onUnlock} />
      <Button
        variant="plain"
        label={t`Can't unlock? Sign out`}
        onPress={() => setIsConfirmingSignOut(true)}
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.xxl,
    paddingHorizontal: SPACE.xxl,
    paddingVertical: SPACE.xxxl,
  },
  warning: { marginBottom: SPACE.md },
  mark: { alignSelf: 'center' },
}));
