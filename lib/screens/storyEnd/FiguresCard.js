import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../components/Card'
import { Sprite } from '../../components/Sprite'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { spacing } from '../../constants/layout'

export const FiguresCard = ({ figures: { wordCount, minutes, wpm, quizScore, questionCount }, backgroundColor }) => {
  const { t } = useTranslation()
  const formatNumber = value => t('formats.number', { value })

  return (
    <Card backgroundColor={backgroundColor} style={styles.card}>
      <Figure sprite='open-book' value={formatNumber(wordCount)} unit={t('storyEnd.words', { count: wordCount })} />
      <Figure
        sprite='stopwatch'
        value={minutes === 0 ? '<1' : formatNumber(minutes)}
        unit={t('storyEnd.minutes', { count: Math.max(1, minutes) })}
      />
      <Figure sprite='high-voltage' value={wpm === null ? t('formats.missing') : formatNumber(wpm)} unit={t('storyEnd.wpm')} />
      {quizScore !== null && <Figure sprite='bullseye' value={t('formats.fraction', { value: quizScore, total: questionCount })} unit={t('storyEnd.quiz')} />}
    </Card>
  )
}

const Figure = ({ sprite, value, unit }) => {
  const { t } = useTranslation()
  return (
    <View accessible aria-label={t('formats.figure', { value, unit })} style={styles.figure}>
      <Sprite name={sprite} size={32} />
      <Text variant='title'>{value}</Text>
      <Text variant='caption' color={colors.textSecondary}>{unit}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, paddingHorizontal: spacing.xs },
  figure: { flexGrow: 1, minWidth: 56, alignItems: 'center' }
})
