import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { SpeakerButton } from '../../components/SpeakerButton'
import { Sprite } from '../../components/Sprite'
import { layout, spacing } from '../../constants/layout'
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard'
import { PromptBanner } from './PromptBanner'

export const EndingPanel = ({ storyStyle, hasQuiz, onFinish }) => {
  const { t } = useTranslation()
  const isGuarded = useDoubleTapGuard()
  const title = t(hasQuiz ? 'reader.startQuiz' : 'reader.finishStory')

  return (
    <View style={styles.panel}>
      <PromptBanner text={t('reader.theEnd')} color={storyStyle.accent}>
        <Sprite name='glowing-star' size={88} />
      </PromptBanner>
      <View style={styles.row}>
        <SpeakerButton text={title} color={storyStyle.accent} style={styles.speaker} />
        <Button variant='dark' icon={hasQuiz ? 'lightbulb' : 'trophy'} title={title} isInert={isGuarded} style={styles.button} onPress={onFinish} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingHorizontal: layout.screenPadding, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  speaker: { marginLeft: -spacing.sm, marginRight: spacing.xxs },
  button: { flex: 1 }
})
