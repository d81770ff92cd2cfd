import { authEndpoints, emailFormSchema } from '@atobanashi/contract/features/auth';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useApp } from '../../core/context';
import type { ScreenProps } from '../../core/navigation';
import { useSaveForm } from '../../core/forms/use-save-form';
import { BrandMark } from '../../ui/BrandMark';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { Column } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { PageLinks } from '../pages/PageLinks';
import { CommunityRules } from './CommunityRules';
import { SignInError } from './SignInError';

export const WelcomeScreen = observer(function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { session, language } = useApp();

  function openCodeScreen({ email }: { email: string }): void {
    session.setSignInEmail(email);
    navigation.navigate('Code');
  }

  const { form, submitForm, isSaving, saveError } = useSaveForm({
    schema: emailFormSchema,
    defaultValues: { email: '' },
    async saveValues({ email }) {
      await session.callApi(authEndpoints.sendCode, { email, locale: language.locale });
      openCodeScreen({ email });
    },
  });

  return (
    <Screen>
      <ScrollBody>
        <Column gap="sm" style={styles.introduction}>
          <BrandMark size={72} />
          <Text role="heading" variant="display">
            {t`Atobanashi`}
          </Text>
          <Text isCentered>{t`The story after the date.`}</Text>
          <Text variant="caption" color="textMuted" isCentered>
            {t`Share how your dating-app dates went under a nickname, ask for advice, and find where to go and what to talk about next.`}
          </Text>
        </Column>
        <Column gap="md">
          {session.state.status === 'expired' && (
            <Notice icon={Clock} message={t`Please sign in again. Your drafts are kept.`} />
          )}
          {session.state.status === 'deleted' && (
            <Notice
              icon={Check}
              message={t`Your account has been deleted. Thank you for being here.`}
            />
          )}
          <TextField
            control={form.control}
            name="email"
            label={t`E-mail address`}
            hint={t`No member or moderator ever sees it.`}
            placeholder="you@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
          <SignInError error={saveError} />
          <Column gap="xs">
            <Button label={t`Send me a code`} isBusy={isSaving} onPress={submitForm} />
            <Button
              variant="plain"
              label={t`I already have a code`}
              onPress={form.handleSubmit(openCodeScreen)}
            />
          </Column>
        </Column>
        <Column gap="lg" style={styles.rules}>
          <Text role="heading" aria-level={2} variant="title">
            {t`Community rules`}
          </Text>
          <CommunityRules />
        </Column>
        <PageLinks names={['terms', 'privacy', 'contact']} />
      </ScrollBody>
    </Screen>
  );
});

const useStyles = createThemedStyles((colors) => ({
  introduction: { alignItems: 'center', paddingTop: SPACE.xl, paddingBottom: SPACE.sm },
  rules: { paddingTop: SPACE.xl, borderTopWidth: 1, borderTopColor: colors.divider },
}));
