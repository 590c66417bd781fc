import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'
import { colors } from '../constants/colors'
import { layout, radii } from '../constants/layout'
import { useSpeech } from '../tts/useSpeech'
import { Icon } from './Icon'

const ICON_SIZE = 22

/**
 * Reads `text` aloud, and stops on a second press. Renders nothing without a voice for `language`,
 * which defaults to the interface language. `label` names a long text for screen readers.
 */
export const SpeakerButton = ({ text, label = text, language, color = colors.primaryIcon, style }) => {
  const { t } = useTranslation()
  const { hasVoice, isSpeaking, speak, stop } = useSpeech(language)
  if (!hasVoice) return null

  return (
    <Pressable
      role='button'
      aria-label={t('speech.listen', { text: label })}
      onPress={isSpeaking ? stop : () => speak(text)}
      style={({ pressed }) => [styles.button, style, isSpeaking && styles.speaking, pressed && styles.pressed]}
    >
      <Icon name='volume-high' size={ICON_SIZE} color={isSpeaking ? colors.textPrimary : color} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center'
  },
  speaking: { backgroundColor: colors.highlight },
  pressed: { opacity: 0.6 }
})
