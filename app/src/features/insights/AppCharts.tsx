import {
  ANY_TROUBLE,
  MET_AGAIN,
  type FeedFilters,
} from '@atobanashi/contract/features/experiences';
import type { AppInsight } from '@atobanashi/contract/features/insights';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Column, layoutStyles, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { formatAppName, TROUBLE_LABELS } from '../experiences/labels';
import { AppFigure } from './AppFigure';
import { formatShare } from './format-share';
import { SatisfactionHistogram } from './SatisfactionHistogram';
import { ShareBar } from './ShareBar';

export interface AppChartProps {
  insight: AppInsight;
  /** The chart's headline figure. */
  figure: number;
  /** Opens the app's posts that also match `filters`. */
  onOpenPosts(filters: FeedFilters): void;
}

/** No post lies behind a share of zero, so it opens all of the app's posts. */
function getShareFilters(share: number, filters: FeedFilters): FeedFilters {
  return share > 0 ? filters : {};
}

export function SatisfactionChart({ insight, figure, onOpenPosts }: AppChartProps): ReactNode {
  const { t, i18n } = useLingui();
  return (
    <>
      <AppFigure
        appLabel={formatAppName(i18n, insight.appName)}
        authorCount={insight.authorCount}
        label={t`Mean satisfaction`}
        value={figure.toFixed(1)}
        onPress={() => onOpenPosts({})}
      />
      <SatisfactionHistogram
        shares={insight.satisfactionShares ?? []}
        onPressLevel={(satisfaction) => onOpenPosts({ satisfaction })}
      />
    </>
  );
}

export function MetAgainChart({ insight, figure, onOpenPosts }: AppChartProps): ReactNode {
  const { t, i18n } = useLingui();
  return (
    <AppFigure
      appLabel={formatAppName(i18n, insight.appName)}
      authorCount={insight.outcomeAuthorCount}
      label={t`Met again`}
      value={formatShare(figure)}
      onPress={() => onOpenPosts(getShareFilters(figure, { outcome: MET_AGAIN }))}
    >
      <ShareBar share={figure} color="success" height={10} />
    </AppFigure>
  );
}

export function TroubleChart({ insight, figure, onOpenPosts }: AppChartProps): ReactNode {
  const { t, i18n } = useLingui();
  const reportedShares = (insight.troubleShares ?? []).filter(({ share }) => share > 0);
  return (
    <Column>
      <AppFigure
        appLabel={formatAppName(i18n, insight.appName)}
        authorCount={insight.authorCount}
        label={t`Any trouble`}
        value={formatShare(figure)}
        onPress={() => onOpenPosts(getShareFilters(figure, { troubleTag: ANY_TROUBLE }))}
      >
        <ShareBar share={figure} color="danger" height={10} />
      </AppFigure>
      {reportedShares.map(({ troubleTag, share }) => (
        <Touchable key={troubleTag} role="link" onPress={() => onOpenPosts({ troubleTag })}>
          <Row gap="sm">
            <Text variant="caption" color="textMuted" style={layoutStyles.flexible}>
              {t(TROUBLE_LABELS[troubleTag])}
            </Text>
            <Text variant="label">{formatShare(share)}</Text>
          </Row>
          <ShareBar share={share} color="textMuted" height={3} />
        </Touchable>
      ))}
    </Column>
  );
}
