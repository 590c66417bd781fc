import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useProgress, useStories } from '../../api'
import { Badge } from '../../components/Badge'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Scene } from '../../components/Scene'
import { SectionHeading } from '../../components/SectionHeading'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { layout, spacing } from '../../constants/layout'
import { useBannerHeight } from '../../hooks/useBannerHeight'
import { useErrorMessage } from '../../hooks/useErrorMessage'

const DEFAULT_SCENE = { theme: 'jungle', coverSpriteId: 'parrot' }

/** The week's figures of `profile`, under the scene of their latest story. */
export const WeekCard = ({ profile }) => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const { data: progress, error, isFetching, refetch } = useProgress(profile.id)
  const { data: stories } = useStories(profile.id)
  const { theme, coverSpriteId } = stories?.find((story) => story.coverSpriteId) ?? DEFAULT_SCENE
  const sceneHeight = useBannerHeight()
  const week = progress?.week
  const hasFailed = !progress && Boolean(error)

  return (
    <Card isPadded={false}>
      <Scene crop='banner' height={sceneHeight} theme={theme} avatar={profile.avatar} spriteId={coverSpriteId} />
      <View style={styles.body}>
        <SectionHeading title={t('adultHub.weekTitle', { name: profile.name })}>
          {progress && <LevelBadge lexile={progress.lexile} lexileChange={week.lexileChange} />}
        </SectionHeading>
        {hasFailed && (
          <>
            <Text role='alert' color={colors.textSecondary}>{getErrorMessage(error)}</Text>
            <Button variant='secondary' size='medium' icon='rotate-right' title={t('common.tryAgain')} onPress={() => refetch()} isLoading={isFetching} />
          </>
        )}
        {!hasFailed && (
          <View style={styles.figures}>
            <Figure value={week?.minutes} unitKey='adultHub.minutes' />
            <Figure value={week?.storiesCompleted} unitKey='adultHub.stories' />
            <Figure value={week?.wpm} unitKey='adultHub.wpm' />
          </View>
        )}
      </View>
    </Card>
  )
}

const LevelBadge = ({ lexile, lexileChange }) => {
  const { t } = useTranslation()
  if (lexileChange > 0) return <Badge icon='arrow-up' label={t('adultHub.levelUp', { lexile })} />
  return <Badge label={t('adultHub.level', { lexile })} color={colors.textSecondary} backgroundColor={colors.background} />
}

const Figure = ({ value, unitKey }) => {
  const { t } = useTranslation()
  const text = Number.isFinite(value) ? t('formats.number', { value }) : t('formats.missing')
  const unit = t(unitKey, { count: value ?? 0 })
  return (
    <View accessible accessibilityLabel={t('formats.figure', { value: text, unit })} style={styles.figure}>
      <Text variant='title'>{text}</Text>
      <Text variant='caption' color={colors.textSecondary}>{unit}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: layout.cardPadding, paddingVertical: spacing.sm, gap: spacing.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  figure: { flexGrow: 1, flexShrink: 1 }
})
