import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge } from '../../components/Badge'
import { IconButton } from '../../components/IconButton'
import { ProgressRing } from '../../components/ProgressRing'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { colors } from '../../constants/colors'
import { layout, spacing } from '../../constants/layout'
import { MASTERY_STORY_COUNT } from '../../constants/practiceWords'
import { themes } from '../../constants/themes'
import { maxFontScales } from '../../constants/typography'

export const WordRow = ({ word, profileLanguage, hasDivider, onEdit, onDelete }) => {
  const { t } = useTranslation()
  const seenText = word.timesSeen > 0 ? t('wordList.seen', { count: word.timesSeen }) : t('wordList.unseen')

  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      <Touchable onPress={onEdit} accessibilityHint={t('wordList.editHint')} style={styles.summary}>
        <View aria-hidden>
          <ProgressRing value={word.timesSeen} total={MASTERY_STORY_COUNT} color={themes.space.accent} isComplete={word.mastered} size={42} />
        </View>
        <View style={styles.details}>
          <View style={styles.texts}>
            <Text variant='choice' maxFontSizeMultiplier={maxFontScales.readerText}>{word.word}</Text>
            <Text variant='footnote' color={colors.textSecondary}>{seenText}</Text>
            {word.language !== profileLanguage && (
              <Text variant='footnote' color={colors.primaryText}>{t('wordList.otherLanguage', { language: t(`languages.${word.language}`) })}</Text>
            )}
          </View>
          {word.mastered && <Badge label={t('wordList.mastered')} />}
        </View>
      </Touchable>
      <IconButton variant='plain' icon='trash-can' color={colors.textSecondary} label={t('wordList.deleteLabel', { word: word.word })} onPress={onDelete} style={styles.deleteButton} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: layout.cardPadding },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xxs },
  texts: { flexGrow: 1, flexShrink: 1 },
  deleteButton: { marginRight: -spacing.xs }
})
