import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { SpokenHeading } from '../../components/SpokenHeading'
import { Sprite } from '../../components/Sprite'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { layout, radii, spacing } from '../../constants/layout'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard'

const MAX_EXPLANATION_HEIGHT_RATIO = 0.2
const CORRECT = { titleKey: 'quiz.correctTitle', color: colors.success, container: colors.successContainer, sprite: 'glowing-star' }
const INCORRECT = { titleKey: 'quiz.incorrectTitle', color: colors.primaryText, container: colors.primaryContainer, sprite: 'light-bulb' }

/** The result of an answer with its explanation, which scrolls if it would leave no room for the options. */
export const FeedbackPanel = ({ isCorrect, isLast, explanation, language, storyStyle, onContinue }) => {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()
  const isGuarded = useDoubleTapGuard()
  const { titleKey, color, container, sprite } = isCorrect ? CORRECT : INCORRECT
  const title = t(titleKey)
  useAnnouncement(title)

  return (
    <ActionBar backgroundColor={container} style={styles.panel}>
      <View>
        <View style={styles.titleRow}>
          <SpokenHeading text={title} spokenText={explanation} language={language} color={color} speakerColor={color} style={styles.title} />
          <Sprite name={sprite} size={height < layout.compactHeight ? 32 : 44} />
        </View>
        <ScrollView persistentScrollbar style={[styles.explanation, { maxHeight: height * MAX_EXPLANATION_HEIGHT_RATIO }]}>
          <Text variant='choice' accessibilityLanguage={language} style={storyStyle.explanationText}>{explanation}</Text>
        </ScrollView>
      </View>
      <Button
        icon={isLast ? 'trophy' : 'arrow-right'}
        title={t(isLast ? 'quiz.finish' : 'quiz.next')}
        isInert={isGuarded}
        onPress={onContinue}
      />
    </ActionBar>
  )
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  explanation: { flexGrow: 0, marginVertical: spacing.xxs }
})
