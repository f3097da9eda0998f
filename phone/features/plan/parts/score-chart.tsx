import type { ScoreHistoryEntry } from '@app/core/api/report.ts';
import type { Language } from '@app/core/text/define-text.ts';
import { formatMonthName } from '@app/core/text/format.ts';
import { init, use as registerExtension, type EChartsCoreOption } from 'echarts/core';
// These register themselves. Importing from `echarts/charts` would bundle every chart type.
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../../api/use-language.ts';
import { usePorts } from '../../../ports.ts';
import { SPACING, TYPE_SCALE, useTheme, type Theme } from '../../../ui/index.ts';

const CHART_HEIGHT = 140;

/** Pads the vertical axis, so that a move of a few points is not exaggerated. */
const AXIS_PADDING_POINTS = 10;

function buildChartOption(
  entries: ScoreHistoryEntry[],
  { colors, fills }: Theme,
  language: Language,
): EChartsCoreOption {
  const { fontFamily, fontSize } = TYPE_SCALE.caption;
  const scores = entries.flatMap(({ score }) => score ?? []);
  return {
    animation: false,
    grid: { left: 0, right: 0, top: SPACING.xl, bottom: SPACING.xl },
    xAxis: {
      type: 'category',
      data: entries.map(({ month }) => formatMonthName(month, language)),
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: { color: colors.muted, fontFamily, fontSize, interval: 0 },
    },
    yAxis: {
      show: false,
      min: Math.min(...scores) - AXIS_PADDING_POINTS,
      max: Math.max(...scores) + AXIS_PADDING_POINTS,
    },
    series: {
      type: 'line',
      data: entries.map(({ score }) => score),
      silent: true,
      symbol: 'circle',
      symbolSize: 8,
      color: fills.action,
      label: { show: true, color: colors.text, fontFamily, fontSize },
    },
  };
}

interface ScoreChartProps {
  entries: ScoreHistoryEntry[];
  /** The chart as text, for screen readers. */
  label: string;
}

export function ScoreChart({ entries, label }: ScoreChartProps): ReactNode {
  const { SvgChart, SVGRenderer } = usePorts().chart;
  const theme = useTheme();
  const { language } = useLanguage();
  const chartRef = useRef<HTMLElement>(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (width === 0) return;
    registerExtension(SVGRenderer);
    const chart = init(chartRef.current, null, { renderer: 'svg', width, height: CHART_HEIGHT });
    chart.setOption(buildChartOption(entries, theme, language));
    return () => chart.dispose();
  }, [SVGRenderer, entries, language, theme, width]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <SvgChart ref={chartRef} handleGesture={false} />
    </View>
  );
}
