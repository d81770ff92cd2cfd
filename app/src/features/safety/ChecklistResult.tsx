import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, layoutStyles, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import type { Approach } from './approaches';
import { HELP_LINES } from './help-lines';
import { HelpLineList } from './HelpLineList';

/** Never states that a date is safe: the checklist covers only a few known approaches. */
export function ChecklistResult({ matches }: { matches: Approach[] }): ReactNode {
  const { t } = useLingui();
  const hasMatches = matches.length > 0;
  return (
    <>
      <Column role="alert" gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          {hasMatches ? t`Some signs match` : t`None of these signs match`}
        </Text>
        <Text color="textMuted">
          {hasMatches
            ? t`A sign isn't proof, but one is reason enough to step back. None of this is your fault.`
            : t`That doesn't rule anything out. If something feels wrong, you can leave at any time. Meet where there are people, and tell a friend where you'll be.`}
        </Text>
      </Column>
      {matches.map((approach) => (
        <MatchedApproach key={approach.name.id} approach={approach} />
      ))}
      <Text role="heading" aria-level={2} variant="title">
        {t`Talk to someone`}
      </Text>
      <HelpLineList
        helpLines={[HELP_LINES.emergency, HELP_LINES.policeAdvice, HELP_LINES.consumer]}
      />
    </>
  );
}

function MatchedApproach({ approach }: { approach: Approach }): ReactNode {
  const { t } = useLingui();
  return (
    <Column gap="sm">
      <Text role="heading" aria-level={3} variant="heading" color="danger">
        {t(approach.name)}
      </Text>
      {approach.signs.map((sign) => (
        <Notice key={sign.id} icon={TriangleAlert} message={t(sign)} />
      ))}
      <Text variant="label">{t`What to do next`}</Text>
      {approach.nextSteps.map((step, index) => (
        <Row key={step.id} gap="sm" style={styles.step}>
          <Text color="textMuted">{index + 1}.</Text>
          <Text style={layoutStyles.flexible}>{t(step)}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' } });
