import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '../../components/Card'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { colors } from '../../constants/colors'
import { spacing } from '../../constants/layout'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { MAX_WORD_LENGTH } from './wordInput'

/** `entry` is the result of `useWordEntry`. */
export const WordField = ({ entry: { text, words, errors, addedCount, changeText, submit } }) => {
  const { t } = useTranslation()
  const isList = words.length > 1
  const hasErrors = errors.length > 0
  const addedText = addedCount > 0 ? t('wordList.added', { count: addedCount }) : null
  useAnnouncement(addedText)

  const counter = words.length === 1 && (
    <Text variant='caption' color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
      {t('formats.fraction', { value: [...words[0]].length, total: MAX_WORD_LENGTH })}
    </Text>
  )

  return (
    <Card>
      <TextField
        label={t('wordList.fieldLabel')}
        value={text}
        onChangeText={changeText}
        error={errors.join('\n')}
        right={counter}
        // A single-line input would drop the line breaks of a pasted list.
        multiline
        numberOfLines={isList ? 4 : 1}
        submitBehavior='submit'
        onSubmitEditing={submit}
        returnKeyType='done'
        autoCapitalize='none'
        // The keyboard's dictionary can be in another language than the stories.
        autoCorrect={false}
      />
      {addedText && <Text variant='caption' color={colors.success} style={styles.note}>{addedText}</Text>}
      {!addedText && !hasErrors && <Text variant='footnote' color={colors.textSecondary} style={styles.note}>{t('wordList.fieldHint')}</Text>}
    </Card>
  )
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.xs }
})
