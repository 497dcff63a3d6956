import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import type { WeeklySeverity } from '@/domain/signals';
import { AppText } from '@/shared/components/AppText';
import { formatShortDate } from '@/shared/format/dates';
import { FONT_FAMILIES } from '@/shared/theme/fonts';
import { useColors } from '@/shared/theme/ThemeScope';

import { findDataRanges } from './dataRanges';

export const SEVERITY_CHART_HEIGHT = 152;
const PLOT_HEIGHT = 112;
const Y_AXIS_WIDTH = 18;
const PLOT_INSET = 18;
const WEEKS_PER_LABEL = 4;
const MIN_SEVERITY = 1;
const MAX_SEVERITY = 5;

interface SeverityChartProps {
  weeks: WeeklySeverity[];
  width: number;
}

export function SeverityChart({ weeks, width }: SeverityChartProps): ReactNode {
  const colors = useColors();
  const plotWidth = width - Y_AXIS_WIDTH;
  const severities = weeks.map((week) => week.meanSeverity);
  // The library drops the whole area fill when one value is missing, so each run of consecutive
  // weeks is its own series. A series draws nothing outside its index range.
  const data = severities.map((severity) => ({ value: severity ?? MIN_SEVERITY }));
  const dataSet = findDataRanges(severities).map((range) => ({ ...range, data }));
  return (
    <>
      <LineChart
        key={`${width} ${severities.join()}`}
        dataSet={dataSet}
        areaChart
        disableScroll
        animationDuration={0}
        width={plotWidth}
        height={PLOT_HEIGHT}
        spacing={(plotWidth - 2 * PLOT_INSET) / (weeks.length - 1)}
        initialSpacing={PLOT_INSET}
        endSpacing={0}
        yAxisOffset={MIN_SEVERITY}
        maxValue={MAX_SEVERITY - MIN_SEVERITY}
        noOfSections={2}
        color={colors.rose}
        thickness={2.5}
        dataPointsColor={colors.rose}
        dataPointsRadius={4}
        startFillColor={colors.rose}
        endFillColor={colors.rose}
        startOpacity={0.2}
        endOpacity={0.04}
        rulesColor={colors.border}
        dashWidth={3}
        dashGap={4}
        xAxisColor={colors.border}
        yAxisThickness={0}
        yAxisLabelWidth={Y_AXIS_WIDTH}
        yAxisTextStyle={{ color: colors.textMuted, fontSize: 12, fontFamily: FONT_FAMILIES.medium }}
      />
      <View
        className="absolute bottom-0 right-0 flex-row justify-between"
        style={{ width: plotWidth }}
      >
        {weeks
          .filter((_, index) => index % WEEKS_PER_LABEL === 0)
          .map(({ endDate }) => (
            <AppText key={endDate} variant="caption" weight="medium" maxFontSizeMultiplier={1.2}>
              {formatShortDate(endDate)}
            </AppText>
          ))}
      </View>
    </>
  );
}
