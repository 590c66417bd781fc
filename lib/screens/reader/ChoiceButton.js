import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { ChoiceLetter, CHOICE_LETTERS } from '../../components/ChoiceLetter'
import { Icon } from '../../components/Icon'
import { SpokenOption } from '../../components/SpokenOption'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { spacing } from '../../constants/layout'
import { breakLigatures } from '../../utils/breakLigatures'

/** A choice. While `isGuarded` it ignores taps but looks no different. */
export const ChoiceButton = ({ choice, index, language, storyStyle, isCompact, isSelected, isPending, isAvailable, isGuarded, onPress }) => {
  const { t } = useTranslation()
  const { accent, container } = storyStyle
  const isLoading = isSelected && isPending
  const letterSize = isCompact ? 28 : 40
  const labelKey = choice.wasChosenBefore ? 'reader.repeatedChoiceLabel' : 'reader.choiceLabel'

  return (
    <SpokenOption
      text={choice.label}
      language={language}
      speakerColor={accent}
      backgroundColor={isSelected ? container : storyStyle.surface}
      borderColor={isSelected ? accent : undefined}
      aria-label={t(labelKey, { letter: CHOICE_LETTERS[index], label: choice.label })}
      aria-selected={isSelected}
      aria-busy={isLoading}
      disabled={!isAvailable || isGuarded}
      style={styles.button}
      onPress={onPress}
    >
      {isLoading
        ? <ActivityIndicator color={accent} style={{ width: letterSize }} />
        : <ChoiceLetter
            index={index}
            size={letterSize}
            color={isSelected ? colors.textInverse : accent}
            backgroundColor={isSelected ? accent : container}
          />}
      <View style={styles.label}>
        <Text variant='choice' color={isAvailable || isSelected ? colors.textPrimary : colors.textSecondary} style={storyStyle.choiceText}>
          {breakLigatures(choice.label)}
        </Text>
        {choice.wasChosenBefore && (
          <View style={styles.mark}>
            <Icon name='shoe-prints' size={12} color={accent} />
            <Text variant='caption' color={accent} style={styles.label}>{t('reader.chosenBefore')}</Text>
          </View>
        )}
      </View>
      {!isCompact && (
        <Icon name={isSelected ? 'check' : 'chevron-right'} size={14} color={isAvailable ? accent : colors.transparent} />
      )}
    </SpokenOption>
  )
}

const styles = StyleSheet.create({
  button: { minHeight: 72 },
  label: { flex: 1 },
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xxs }
})
