import type { Experience } from '@atobanashi/contract/features/experiences';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/Layout';
import { Tag } from '../../ui/Tag';
import { formatAppName, formatPartner } from './labels';
import { Stars } from './Stars';

export function ExperienceFacts({ experience }: { experience: Experience }): ReactNode {
  const { i18n } = useLingui();
  return (
    <Column gap="sm">
      <Row gap="sm" isWrapping>
        <Tag tone="strong" label={formatAppName(i18n, experience.appName)} />
        <Tag label={formatPartner(i18n, experience.partnerGender, experience.partnerAgeBand)} />
      </Row>
      <Stars level={experience.satisfaction} />
    </Column>
  );
}
