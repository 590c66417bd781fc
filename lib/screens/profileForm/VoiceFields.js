import { useEffect, useEffectEvent, useReducer } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { StatusBanner } from '../../components/StatusBanner'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { useVoicePreview } from '../../tts/useVoicePreview'
import { useVoices } from '../../tts/useVoices'
import { FieldRow } from './FieldRow'
import { TTS_RATE_RANGE } from './profileFields'
import { RangeSlider } from './RangeSlider'
import { SelectField } from './SelectField'

/** The voice and speed, each played after a change, or the note that the device has no voice for the language. */
export const VoiceFields = ({ fields: { language, ttsVoice, ttsRate }, onChange }) => {
  const { t } = useTranslation()
  const { voices, isLoading } = useVoices(language)
  const { isSpeaking, playPreview, stop } = useVoicePreview({ language, voiceId: ttsVoice, rate: ttsRate })
  const [previewRequestCount, requestPreview] = useReducer((count) => count + 1, 0)

  // Playing from an effect uses the settings after the change, not those of the handler's render.
  const playRequestedPreview = useEffectEvent(playPreview)
  useEffect(() => {
    if (previewRequestCount > 0) playRequestedPreview()
  }, [previewRequestCount])

  if (isLoading) return null
  if (voices.length === 0) {
    return <StatusBanner sprite='headphone' title={t('profileForm.noVoiceTitle', { language: t(`languages.${language}`) })} message={t('profileForm.noVoiceMessage')} />
  }

  const voice = voices.find(({ identifier }) => identifier === ttsVoice) ?? voices[0]
  const rateText = t('formats.rate', { rate: ttsRate })

  const selectVoice = (identifier) => {
    onChange({ ttsVoice: identifier })
    requestPreview()
  }

  return (
    <>
      <FieldRow>
        <SelectField
          label={t('profileForm.voice')}
          valueLabel={voice.name}
          options={voices.map(({ identifier, name }) => ({ value: identifier, label: name }))}
          value={voice.identifier}
          onSelect={selectVoice}
        />
        <View>
          <Text variant='caption' color={colors.textSecondary} aria-hidden>{t('profileForm.speedValue', { rate: rateText })}</Text>
          <RangeSlider label={t('profileForm.speed')} valueText={rateText} range={TTS_RATE_RANGE} value={ttsRate} onChange={(rate) => onChange({ ttsRate: rate })} onChangeEnd={requestPreview} style={styles.slider} />
        </View>
      </FieldRow>
      <Button variant='secondary' size='medium' icon={isSpeaking ? 'stop' : 'volume-high'} title={t(isSpeaking ? 'profileForm.stopPreview' : 'profileForm.playPreview')} onPress={isSpeaking ? stop : playPreview} />
    </>
  )
}

const styles = StyleSheet.create({
  slider: { marginTop: 8 }
})
