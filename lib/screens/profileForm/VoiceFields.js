import { useEffect, useEffectEvent, useReducer } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '../../components/Button'
import { FieldLabel } from '../../components/FieldLabel'
import { useVoicePreview } from '../../tts/useVoicePreview'
import { useVoices } from '../../tts/useVoices'
import { FieldRow } from './FieldRow'
import { MissingVoiceNote } from './MissingVoiceNote'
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
  if (voices.length === 0) return <MissingVoiceNote language={language} />

  // Android names a voice by its identifier, such as `en-us-x-sfg-local`.
  const options = voices.map(({ identifier, name }, index) => ({
    value: identifier,
    label: name === identifier ? t('profileForm.voiceNumber', { number: index + 1 }) : name
  }))
  const selectedOption = options.find(({ value }) => value === ttsVoice) ?? options[0]
  const rateText = t('formats.rate', { rate: ttsRate })

  const selectVoice = (identifier) => {
    onChange({ ttsVoice: identifier })
    requestPreview()
  }

  return (
    <>
      <FieldRow>
        <SelectField label={t('profileForm.voice')} valueLabel={selectedOption.label} options={options} value={selectedOption.value} onSelect={selectVoice} />
        <View>
          <FieldLabel isCompact>{t('profileForm.speedValue', { rate: rateText })}</FieldLabel>
          <RangeSlider
            label={t('profileForm.speed')}
            valueText={rateText}
            range={TTS_RATE_RANGE}
            value={ttsRate}
            onChange={(rate) => onChange({ ttsRate: rate })}
            onChangeEnd={requestPreview}
          />
        </View>
      </FieldRow>
      {isSpeaking
        ? <Button variant='secondary' size='medium' icon='stop' title={t('profileForm.stopPreview')} onPress={stop} />
        : <Button variant='secondary' size='medium' icon='volume-high' title={t('profileForm.playPreview')} onPress={playPreview} />}
    </>
  )
}
