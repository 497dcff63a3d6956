import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import type { WeeklySeverity } from '@/domain/signals';
import { SEVERITIES } from '@/domain/symptoms';
import { AppText } from '@/shared/components/AppText';
import { formatShortDate } from '@/shared/format/dates';
import { FONT_FAMILIES } from '@/shared/theme/fonts';
import { useColors } from '@/shared/theme/ThemeScope';

import { findDataRanges } from './dataRanges';

export const SEVERITY_CHART_HEIGHT_PX = 152;
const PLOT_HEIGHT_PX = 120;
const Y_AXIS_WIDTH_PX = 26;
const PLOT_INSET_PX = 18;
const WEEKS_PER_LABEL = 4;

// The axis starts at an unlabeled 0, because the library clips a point that lies on it.
const Y_AXIS_LABELS = ['', ...SEVERITIES.map(String)];

interface SeverityChartProps {
  weeks: WeeklySeverity[];
  width: number;
}

export function SeverityChart({ weeks, width }: SeverityChartProps): ReactNode {
  const colors = useColors();
  const plotWidth = width - Y_AXIS_WIDTH_PX;
  const severities = weeks.map((week) => week.meanSeverity);
  // The library drops the whole area fill when one value is missing, so each run of consecutive
  // weeks is its own series. A series draws nothing outside its index range.
  const data = severities.map((severity) => ({ value: severity ?? 0 }));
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
        height={PLOT_HEIGHT_PX}
        spacing={(plotWidth - 2 * PLOT_INSET_PX) / (weeks.length - 1)}
        initialSpacing={PLOT_INSET_PX}
        endSpacing={0}
        maxValue={SEVERITIES.length}
        noOfSections={SEVERITIES.length}
        yAxisLabelTexts={Y_AXIS_LABELS}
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
        yAxisLabelWidth={Y_AXIS_WIDTH_PX}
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
