import { hasMetAgain, type Experience } from '@atobanashi/contract/features/experiences';
import { useLingui } from '@lingui/react/macro';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/Layout';
import { Tag } from '../../ui/Tag';
import { formatAppName, formatPartner, OUTCOME_LABELS, TROUBLE_LABELS } from './labels';
import { Stars } from './Stars';

export function ExperienceFacts({ experience }: { experience: Experience }): ReactNode {
  const { t, i18n } = useLingui();
  const { outcome, troubleTags } = experience;
  return (
    <Column gap="sm">
      <Row gap="sm" isWrapping>
        <Tag tone="strong" label={formatAppName(i18n, experience.appName)} />
        <Tag label={formatPartner(i18n, experience.partnerGender, experience.partnerAgeBand)} />
      </Row>
      <Row gap="sm" isWrapping>
        <Stars level={experience.satisfaction} />
        {outcome && (
          <Tag
            tone={hasMetAgain(outcome) ? 'success' : 'neutral'}
            icon={CornerDownRight}
            label={t(OUTCOME_LABELS[outcome])}
          />
        )}
        {troubleTags.map((tag) => (
          <Tag key={tag} tone="danger" icon={TriangleAlert} label={t(TROUBLE_LABELS[tag])} />
        ))}
      </Row>
    </Column>
  );
}
