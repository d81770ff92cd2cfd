import type { TargetKey } from '@atobanashi/contract/features/reports';
import { useLingui } from '@lingui/react/macro';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import type { AnyContent } from '../../core/data/content-types';
import { useRootNavigation } from '../../core/navigation';
import { Column } from '../../ui/Layout';
import { MenuRow } from '../../ui/MenuRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { Text } from '../../ui/Text';
import { BlockSheet } from '../blocks/BlockSheet';
import { ReportSheet } from '../reports/ReportSheet';

/** The menu of another member's content. */
export const ReaderMenuSheet = observer(function ReaderMenuSheet({
  content,
}: {
  content: AnyContent;
}): ReactNode {
  const { t } = useLingui();
  const { user, isModerator } = useAccount();
  const { openSheet, closeSheet } = useSheet();
  const navigation = useRootNavigation();
  const { author } = content;
  const nickname = author?.nickname ?? '';
  const canReport = user.status === 'active';
  const contentKey: TargetKey = { targetType: content.kind, targetId: content.id };

  function getReportRowProps(label: string, target: TargetKey): { label: string; onPress(): void } {
    return { label, onPress: () => openSheet(<ReportSheet title={label} target={target} />) };
  }

  function openReview(): void {
    closeSheet();
    navigation.navigate('Review', contentKey);
  }

  return (
    <Sheet title={t`Menu`}>
      <Column>
        {canReport && <MenuRow icon={Flag} {...getReportRowProps(t`Report this`, contentKey)} />}
        {canReport && author && (
          <MenuRow
            icon={UserRoundX}
            {...getReportRowProps(t`Report ${nickname}`, {
              targetType: 'user',
              targetId: author.id,
            })}
          />
        )}
        {author && (
          <MenuRow
            icon={Ban}
            label={t`Block ${nickname}`}
            isDestructive
            onPress={() => openSheet(<BlockSheet author={author} />)}
          />
        )}
        {isModerator && (
          <MenuRow
            icon={ShieldCheck}
            label={t`Review as a moderator`}
            hasChevron
            onPress={openReview}
          />
        )}
        {!canReport && (
          <Text variant="caption" color="textMuted">
            {t`You can't report while your account is suspended.`}
          </Text>
        )}
      </Column>
    </Sheet>
  );
});
