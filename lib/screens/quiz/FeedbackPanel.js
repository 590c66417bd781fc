import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { SpeakerButton } from '../../components/SpeakerButton'
import { Sprite } from '../../components/Sprite'
import { Text } from '../../components/Text'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { colors } from '../../constants/colors'
import { layout, radii, spacing } from '../../constants/layout'

const MAX_HEIGHT_RATIO = 0.28
const CORRECT = { titleKey: 'quiz.correctTitle', color: colors.success, container: colors.successContainer, sprite: 'glowing-star' }
const INCORRECT = { titleKey: 'quiz.incorrectTitle', color: colors.primaryText, container: colors.primaryContainer, sprite: 'light-bulb' }

export const FeedbackPanel = ({ isCorrect, isLast, explanation, language, storyStyle, onContinue }) => {
  const { t } = useTranslation()
  const { width, height } = useWindowDimensions()
  const { titleKey, color, container, sprite } = isCorrect ? CORRECT : INCORRECT
  const title = t(titleKey)
  useAnnouncement(title)

  return (
    <View style={[styles.panel, { backgroundColor: container }]}>
      <ActionBar>
        <View style={styles.row}>
          <SpeakerButton text={explanation} language={language} color={color} style={styles.speaker} />
          <ScrollView style={[styles.text, { maxHeight: height * MAX_HEIGHT_RATIO }]}>
            <Text variant='title' role='heading' color={color}>{title}</Text>
            <Text accessibilityLanguage={language} style={storyStyle.explanationText}>{explanation}</Text>
          </ScrollView>
          {width >= layout.compactWidth && <Sprite name={sprite} size={56} />}
        </View>
        <Button icon={isLast ? 'trophy' : 'arrow-right'} title={t(isLast ? 'quiz.finish' : 'quiz.next')} onPress={onContinue} />
      </ActionBar>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xxs, gap: spacing.xxs },
  speaker: { marginLeft: -spacing.sm },
  text: { flex: 1 }
})
