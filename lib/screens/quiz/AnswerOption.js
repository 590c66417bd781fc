import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../../components/Icon'
import { SpokenOption } from '../../components/SpokenOption'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { radii } from '../../constants/layout'
import { breakLigatures } from '../../utils/breakLigatures'

const RESULTS = {
  correct: { icon: 'check', color: colors.success, container: colors.successContainer, labelKey: 'quiz.correctOption' },
  incorrect: { icon: 'xmark', color: colors.error, container: colors.errorContainer, labelKey: 'quiz.incorrectOption' }
}

/** `status` is 'neutral', 'correct' or 'incorrect'. */
export const AnswerOption = ({ label, status, language, storyStyle, disabled, onPress }) => {
  const { t } = useTranslation()
  const result = RESULTS[status]

  return (
    <SpokenOption
      text={label}
      language={language}
      speakerColor={storyStyle.accent}
      backgroundColor={result?.container ?? storyStyle.surface}
      borderColor={result?.color}
      aria-label={result ? t(result.labelKey, { label }) : label}
      disabled={disabled}
      testID='answer-option'
      onPress={onPress}
    >
      <View style={[styles.mark, result && { backgroundColor: result.color, borderColor: result.color }]}>
        {result && <Icon name={result.icon} size={13} color={colors.textInverse} />}
      </View>
      <Text variant='choice' color={result?.color} style={[storyStyle.choiceText, styles.label]}>{breakLigatures(label)}</Text>
    </SpokenOption>
  )
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.pill
  },
  label: { flex: 1 }
})
