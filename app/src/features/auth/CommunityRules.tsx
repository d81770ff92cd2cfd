import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';

const RULES = [
  {
    icon: MessageCircleOff,
    title: msg`No slander`,
    detail: msg`Write what happened and how you felt. Stars rate the date, never the person.`,
  },
  {
    icon: MegaphoneOff,
    title: msg`No soliciting or recruiting`,
    detail: msg`Don't invite anyone to a business, a job, an investment or a faith.`,
  },
  {
    icon: LockKeyhole,
    title: msg`No personal information`,
    detail: msg`Leave out names, workplaces, contact details and links, yours or anyone's.`,
  },
  {
    icon: EyeOff,
    title: msg`No sexual posts`,
    detail: msg`Don't write explicit descriptions or propositions.`,
  },
];

export function CommunityRules(): ReactNode {
  const { t } = useLingui();
  return (
    <Column gap="lg">
      {RULES.map(({ icon, title, detail }) => (
        <Row key={title.id} gap="lg">
          <Icon icon={icon} color="accent" />
          <Column isFlexible>
            <Text variant="label">{t(title)}</Text>
            <Text variant="caption" color="textMuted">
              {t(detail)}
            </Text>
          </Column>
        </Row>
      ))}
      <Text variant="caption" color="textMuted">
        {t`Good dates and disappointing ones are both welcome, and so is telling how you were solicited or harmed. It may protect someone.`}
      </Text>
    </Column>
  );
}
