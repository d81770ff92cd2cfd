import { hasActiveFilter, type FeedFilters } from '@atobanashi/contract/features/experiences';
import { MIN_AUTHOR_COUNT, type AppInsight } from '@atobanashi/contract/features/insights';
import { useLingui } from '@lingui/react/macro';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../core/context';
import { useRootNavigation } from '../../core/navigation';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Entry } from '../../ui/content/Entry';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Divider, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/tokens';
import { NewPostButton } from '../content/NewPostButton';
import { formatAppName } from '../experiences/labels';
import { ComparisonStore } from './comparison-store';
import { MEASURES } from './measures';

/** The charts of the selected measure, then the apps that have too few authors for it. */
export const Comparison = observer(function Comparison({
  insights,
}: {
  insights: AppInsight[];
}): ReactNode {
  const { t, i18n } = useLingui();
  const account = useAccount();
  const navigation = useRootNavigation();
  const { filters, measure, setFilters } = account.getStore(ComparisonStore);
  const { description, getFigure, Chart } = MEASURES[measure];
  const chartedApps = insights.flatMap((insight) => {
    const figure = getFigure(insight);
    return figure === null ? [] : [{ insight, figure }];
  });
  const unchartedApps = insights.filter(
    (insight) => insight.authorCount > 0 && getFigure(insight) === null,
  );

  function openPosts(appName: string, figureFilters: FeedFilters = {}): void {
    navigation.navigate('FilteredFeed', { ...filters, ...figureFilters, appName });
  }

  return (
    <>
      {chartedApps.length === 0 ? (
        <EmptyState
          icon={ChartColumn}
          message={t`Figures appear once ${MIN_AUTHOR_COUNT} members have answered for an app.`}
          action={
            hasActiveFilter(filters) ? (
              <Button variant="secondary" label={t`Clear filters`} onPress={() => setFilters({})} />
            ) : (
              <NewPostButton kind="experience" />
            )
          }
        />
      ) : (
        <Column gap="md" style={styles.section}>
          <Notice
            icon={Info}
            message={t`These figures come from members who chose to post. They don't represent everyone on an app.`}
          />
          <Text variant="caption" color="textMuted">
            {t(description)}
            {'\n'}
            {t`Tap a figure to read its experiences.`}
          </Text>
        </Column>
      )}
      {chartedApps.map(({ insight, figure }) => (
        <Fragment key={insight.appName}>
          <Divider />
          <Entry>
            <Chart
              insight={insight}
              figure={figure}
              onOpenPosts={(figureFilters) => openPosts(insight.appName, figureFilters)}
            />
          </Entry>
        </Fragment>
      ))}
      {unchartedApps.length > 0 && (
        <>
          <SectionHeading title={t`Under ${MIN_AUTHOR_COUNT} answers: read the experiences`} />
          <Row isWrapping style={[styles.section, styles.chips]}>
            {unchartedApps.map(({ appName }) => (
              <Chip
                key={appName}
                role="button"
                label={formatAppName(i18n, appName)}
                isSelected={false}
                onPress={() => openPosts(appName)}
              />
            ))}
          </Row>
        </>
      )}
      <SectionHeading title={t`How we count`} />
      <Text variant="caption" color="textMuted" style={styles.section}>
        {t`We count the visible experiences of the last 12 months. Each author weighs once per app, however often they post. Apps are listed by their number of authors, not ranked.`}
      </Text>
    </>
  );
});

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACE.page, paddingVertical: SPACE.md },
  chips: { columnGap: SPACE.sm },
});
