import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge } from '../../components/Badge'
import { Card } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { SectionHeading } from '../../components/SectionHeading'
import { Text } from '../../components/Text'
import { colors, tints } from '../../constants/colors'
import { spacing } from '../../constants/layout'
import { CHART_COLOR, WpmChart } from './WpmChart'

export const WpmCard = ({ points, name }) => {
  const { t } = useTranslation()

  if (points.length === 0) {
    return (
      <Card style={styles.card}>
        <SectionHeading title={t('progress.wpmTitle')} />
        <View style={styles.empty}>
          <IconTile sprite='high-voltage' tint={tints.blue} />
          <Text color={colors.textSecondary} style={styles.emptyText}>{t('progress.wpmEmpty', { name })}</Text>
        </View>
      </Card>
    )
  }

  const latestWpm = Math.round(points.at(-1).wpm)
  const wpmGain = latestWpm - Math.round(points[0].wpm)

  return (
    <Card style={styles.card}>
      <SectionHeading title={t('progress.wpmTitle')} style={styles.heading}>
        {wpmGain > 0 && <Badge label={t('formats.gain', { value: wpmGain })} />}
        <Text variant='title' color={CHART_COLOR}>{latestWpm}</Text>
      </SectionHeading>
      <WpmChart points={points} />
      {points.length === 1 && <Text variant='footnote' color={colors.textSecondary} align='center'>{t('progress.wpmFirstDay')}</Text>}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  heading: { flexWrap: 'nowrap' },
  empty: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  emptyText: { flex: 1 }
})
