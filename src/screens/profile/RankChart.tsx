import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';

import type { CompetitorStageResult } from '../../api/generated/endpoints';
import { useStageLabel } from '../../components/event/useStageLabel';
import { Card, SectionLabel } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { fonts, getContrastingTextColor, spacing, textVariants, useTheme } from '../../theme';

const PLOT_HEIGHT = 64;
const POINT_RADIUS = 12;
const CHART_HEIGHT = PLOT_HEIGHT + 2 * POINT_RADIUS + 22;
const MIN_COLUMN_WIDTH = 56;

interface RankChartProps {
  stages: CompetitorStageResult[];
  colour: string | undefined;
}

export function RankChart({ stages, colour }: RankChartProps) {
  const { t } = useTranslation('results');
  const { colors } = useTheme();
  const format = useFormatters();
  const getStageLabel = useStageLabel();
  const [availableWidth, setAvailableWidth] = useState(0);
  const values = stages.flatMap(({ number, overallRank }) =>
    overallRank ? { label: getStageLabel(number), rank: overallRank } : [],
  );
  if (values.length < 2) return null;

  const lineColor = colour ?? colors.stale;
  const width = Math.max(availableWidth, values.length * MIN_COLUMN_WIDTH);
  const bestRank = Math.min(...values.map(({ rank }) => rank));
  const rankRange = Math.max(...values.map(({ rank }) => rank)) - bestRank;
  const points = values.map((value, index) => ({
    ...value,
    x: MIN_COLUMN_WIDTH / 2 + (index * (width - MIN_COLUMN_WIDTH)) / (values.length - 1),
    y: POINT_RADIUS + PLOT_HEIGHT * (rankRange ? (value.rank - bestRank) / rankRange : 0.5),
  }));

  return (
    <Card style={styles.card}>
      <SectionLabel>{t('profile.chart')}</SectionLabel>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={values
          .map(({ label, rank }) => `${label}: ${format.ordinal(rank)}`)
          .join(', ')}
        onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
      >
        <ScrollView horizontal>
          <Svg width={width} height={CHART_HEIGHT}>
            {[0, 0.5, 1].map((fraction) => {
              const y = POINT_RADIUS + fraction * PLOT_HEIGHT;
              return <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />;
            })}
            <Polyline
              points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={lineColor}
              strokeWidth={3}
            />
            {points.map(({ x, y, rank, label }) => (
              <G key={label}>
                <Circle cx={x} cy={y} r={POINT_RADIUS} fill={lineColor} />
                <SvgText
                  x={x}
                  y={y + 4}
                  textAnchor="middle"
                  fontFamily={fonts.bold}
                  fontSize={textVariants.micro.fontSize}
                  fill={getContrastingTextColor(lineColor)}
                >
                  {rank}
                </SvgText>
                <SvgText
                  x={x}
                  y={CHART_HEIGHT - 4}
                  textAnchor="middle"
                  fontFamily={fonts.regular}
                  fontSize={textVariants.caption.fontSize}
                  fill={colors.textSecondary}
                >
                  {label}
                </SvgText>
              </G>
            ))}
          </Svg>
        </ScrollView>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
