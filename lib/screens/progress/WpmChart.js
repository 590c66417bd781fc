import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop, Text as SvgText } from 'react-native-svg'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { spacing } from '../../constants/layout'
import { themes } from '../../constants/themes'
import { fontFamilies } from '../../constants/typography'
import { calculateChartLayout } from './calculateChartLayout'

export const CHART_COLOR = themes.ocean.accent
const CHART_HEIGHT = 104
const MAX_MARKED_POINT_COUNT = 14

// A bare `YYYY-MM-DD` would be parsed as UTC and show the previous day west of Greenwich.
const parseLocalDate = (date) => new Date(`${date}T00:00:00`)

/** The line chart of `points` (`{ date, wpm }`, oldest first). A screen reader gets a summary instead. */
export const WpmChart = ({ points }) => {
  const { t } = useTranslation()
  const [width, setWidth] = useState(0)
  const { left, coordinates, ticks, linePath, areaPath } = calculateChartLayout({ points, width, height: CHART_HEIGHT })
  const [first, last] = [points[0], points.at(-1)]
  const isDense = points.length > MAX_MARKED_POINT_COUNT
  // The middle label is centered, which is the position of a point only if their count is odd or large.
  const middle = isDense || points.length % 2 === 1 ? points[Math.floor(points.length / 2)] : first
  const labelledPoints = new Set([first, middle, last])
  const [lastX, lastY] = coordinates.at(-1)

  const summary = t('progress.wpmSummary', {
    count: points.length,
    firstWpm: Math.round(first.wpm),
    firstDate: parseLocalDate(first.date),
    lastWpm: Math.round(last.wpm),
    lastDate: parseLocalDate(last.date),
    maxWpm: Math.round(Math.max(...points.map(({ wpm }) => wpm)))
  })

  return (
    <View accessible role='img' accessibilityLabel={summary} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Defs>
          <LinearGradient id='wpmArea' x1='0' y1='0' x2='0' y2='1'>
            <Stop offset='0' stopColor={CHART_COLOR} stopOpacity={0.24} />
            <Stop offset='1' stopColor={CHART_COLOR} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {ticks.map(({ wpm, y }) => (
          <Fragment key={wpm}>
            <Line x1={left - spacing.xxs} x2={width} y1={y} y2={y} stroke={colors.divider} />
            <SvgText x={left - spacing.sm} y={y + 5} textAnchor='end' fontSize={14} fontFamily={fontFamilies.regular} fill={colors.textSecondary}>{wpm}</SvgText>
          </Fragment>
        ))}
        <Path d={areaPath} fill='url(#wpmArea)' />
        <Path d={linePath} fill='none' stroke={CHART_COLOR} strokeWidth={3} strokeLinejoin='round' strokeLinecap='round' />
        {!isDense && coordinates.map(([x, y], index) => (
          <Circle key={points[index].date} cx={x} cy={y} r={3.5} fill={colors.surface} stroke={CHART_COLOR} strokeWidth={2} />
        ))}
        <Circle cx={lastX} cy={lastY} r={5.5} fill={colors.surface} stroke={CHART_COLOR} strokeWidth={3} />
      </Svg>
      <View style={[styles.dates, { marginLeft: left - spacing.xxs }, points.length === 1 && styles.singleDate]}>
        {[...labelledPoints].map(({ date }) => (
          <Text key={date} variant='footnote' color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
            {t('formats.shortDate', { date: parseLocalDate(date) })}
          </Text>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
  singleDate: { justifyContent: 'center' }
})
