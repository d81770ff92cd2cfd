import type { AppInsight } from '@atobanashi/contract/features/insights';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ComponentType } from 'react';
import { MetAgainChart, SatisfactionChart, TroubleChart, type AppChartProps } from './AppCharts';
import type { Measure } from './comparison-store';

interface MeasureDefinition {
  label: MessageDescriptor;
  description: MessageDescriptor;
  /** Returns null if the figure's denominator is below `MIN_AUTHOR_COUNT`. */
  getFigure(insight: AppInsight): number | null;
  Chart: ComponentType<AppChartProps>;
}

export const MEASURES: Record<Measure, MeasureDefinition> = {
  satisfaction: {
    label: msg`Satisfaction`,
    description: msg`The mean out of 5 stars, and how the ratings are spread.`,
    getFigure: (insight) => insight.meanSatisfaction,
    Chart: SatisfactionChart,
  },
  metAgain: {
    label: msg`Met again`,
    description: msg`Of those who said what came next, the share meeting again or now a couple.`,
    getFigure: (insight) => insight.metAgainShare,
    Chart: MetAgainChart,
  },
  trouble: {
    label: msg`Trouble`,
    description: msg`The share of dates on which trouble was reported.`,
    getFigure: (insight) => insight.anyTroubleShare,
    Chart: TroubleChart,
  },
};
