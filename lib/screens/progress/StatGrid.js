import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Card } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { Text } from '../../components/Text'
import { colors, tints } from '../../constants/colors'
import { spacing } from '../../constants/layout'

// In a narrower window the picture goes above the figure, so that two cards still fit in a row.
const MIN_INLINE_WINDOW_WIDTH = 375
const MIN_CARD_WIDTH = 130

export const StatGrid = ({ progress }) => {
  const { t } = useTranslation()
  const formatMinutes = (minutes) => t('formats.minutes', { minutes: Math.round(minutes) })
  const quizAverage = progress.quizAveragePercent === null ? t('formats.missing') : t('formats.percent', { ratio: progress.quizAveragePercent / 100 })

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <StatCard sprite='mountain' tint={tints.green} value={formatMinutes(progress.longestSessionSeconds / 60)} label={t('progress.longestSession')} />
        <StatCard sprite='stopwatch' tint={tints.purple} value={formatMinutes(progress.totalMinutes)} label={t('progress.totalMinutes')} />
      </View>
      <View style={styles.row}>
        <StatCard sprite='books' tint={tints.pink} value={t('formats.number', { value: progress.storiesCompleted })} label={t('progress.storiesCompleted')} />
        <StatCard sprite='bullseye' tint={tints.orange} value={quizAverage} label={t('progress.quizAverage')} />
      </View>
      {progress.listeningMinutes > 0 && (
        <View style={styles.row}>
          <StatCard sprite='headphone' tint={tints.blue} value={formatMinutes(progress.listeningMinutes)} label={t('progress.listeningMinutes')} />
        </View>
      )}
    </View>
  )
}

const StatCard = ({ sprite, tint, value, label }) => {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const isInline = width >= MIN_INLINE_WINDOW_WIDTH * fontScale

  return (
    <Card isPadded={false} style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
      <View accessible accessibilityLabel={t('formats.labelledValue', { label, value })} style={isInline ? styles.inlineStat : styles.stackedStat}>
        <IconTile sprite={sprite} tint={tint} size={40} />
        <View style={isInline && styles.inlineTexts}>
          <Text variant='heading'>{value}</Text>
          <Text variant='footnote' color={colors.textSecondary}>{label}</Text>
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, flexShrink: 1 },
  stackedStat: { gap: spacing.xs, padding: spacing.sm },
  inlineStat: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm, paddingLeft: 10, paddingRight: spacing.xxs },
  inlineTexts: { flex: 1 }
})
