import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { BottomSheet } from '../../components/BottomSheet'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { Sprite } from '../../components/Sprite'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { colors } from '../../constants/colors'
import { layout, radii, spacing } from '../../constants/layout'
import { describeLevelChange } from './describeLevelChange'
import { LevelHistory } from './LevelHistory'

/** The current level, its latest changes, and a button to the full history. */
export const LevelCard = ({ profile, progress: { lexile, levelChanges } }) => {
  const { t } = useTranslation()
  const [isHistoryVisible, setIsHistoryVisible] = useState(false)
  const { width, fontScale } = useWindowDimensions()
  const stepCount = width < layout.compactWidth * fontScale ? 2 : 3
  const [latestChange] = levelChanges

  return (
    <Card backgroundColor={colors.dark} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text variant='caption' color={colors.textInverseSecondary}>{t('profileForm.level')}</Text>
          <Text variant='display' color={colors.textInverse}>{t('formats.lexile', { lexile })}</Text>
        </View>
        <Sprite name='sports-medal' size={52} />
      </View>
      {!latestChange && (
        <Text variant='footnote' color={colors.textInverseSecondary}>{t(profile.autoLevel ? 'progress.startingLevel' : 'progress.fixedLevel')}</Text>
      )}
      {latestChange && (
        <>
          <View style={styles.steps}>
            {levelChanges.slice(0, stepCount).reverse().map((change) => <LevelStep key={change.id} change={change} isLatest={change === latestChange} />)}
          </View>
          <Touchable onPress={() => setIsHistoryVisible(true)} style={[styles.row, styles.historyButton]}>
            <Text variant='footnote' color={colors.textInverseSecondary} style={styles.fill}>{describeLevelChange(latestChange, t)}</Text>
            <Text variant='caption' color={colors.primary}>{t('progress.history')}</Text>
            <Icon name='chevron-right' size={12} color={colors.primary} />
          </Touchable>
        </>
      )}
      <BottomSheet isVisible={isHistoryVisible} onClose={() => setIsHistoryVisible(false)}>
        <LevelHistory profileId={profile.id} onClose={() => setIsHistoryVisible(false)} />
      </BottomSheet>
    </Card>
  )
}

const LevelStep = ({ change, isLatest }) => {
  const { t } = useTranslation()
  return (
    <View accessible style={styles.fill}>
      <View style={[styles.bar, isLatest && styles.latestBar]} />
      <Text variant='label' color={colors.textInverse}>{t('formats.lexile', { lexile: change.to })}</Text>
      <Text variant='footnote' color={colors.textInverseSecondary}>{t(`progress.step.${change.reason}`, { date: new Date(change.at) })}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
  steps: { flexDirection: 'row', gap: spacing.xxs },
  bar: { height: 6, marginBottom: 6, borderRadius: radii.pill, backgroundColor: colors.outline },
  latestBar: { backgroundColor: colors.primary },
  historyButton: {
    minHeight: layout.touchTarget,
    paddingVertical: spacing.xs,
    marginTop: spacing.xxs,
    marginBottom: -spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.textSecondary
  }
})
