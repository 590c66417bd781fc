import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { CheckMark } from '../../components/CheckMark'
import { SpeakerButton } from '../../components/SpeakerButton'
import { StoryCover } from '../../components/StoryCover'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { colors } from '../../constants/colors'
import { layout, radii, shadow, spacing } from '../../constants/layout'
import { themes } from '../../constants/themes'
import { useSpeech } from '../../tts/useSpeech'

const NARROW_CARD_WIDTH = 150

export const ThemeCard = ({ theme, width, coverHeight, isSelected, onPress }) => {
  const { t } = useTranslation()
  const { hasVoice } = useSpeech()
  const { accent } = themes[theme]
  const name = t(`themes.${theme}`)
  const labelColor = isSelected ? colors.textInverse : accent

  // The speaker is a sibling of the card, because a screen reader cannot reach a button inside another.
  return (
    <View style={{ width }}>
      <Touchable role='radio' aria-checked={isSelected} aria-label={name} onPress={onPress} style={styles.card}>
        <View style={[styles.surface, isSelected && { backgroundColor: accent }]}>
          <StoryCover theme={theme} width={width} height={coverHeight} radius={0} />
          <View style={[styles.label, hasVoice && styles.labelBesideSpeaker]}>
            <Text variant='heading' numberOfLines={1} adjustsFontSizeToFit color={labelColor} style={width < NARROW_CARD_WIDTH && styles.narrowName}>{name}</Text>
          </View>
        </View>
        {isSelected && <View style={[styles.outline, { borderColor: accent }]} />}
        {isSelected && <CheckMark color={accent} size={30} style={styles.checkMark} />}
      </Touchable>
      <SpeakerButton text={name} color={labelColor} style={styles.speaker} />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.button, ...shadow },
  surface: { flexGrow: 1, overflow: 'hidden', borderRadius: radii.button, backgroundColor: colors.surface },
  label: { flexGrow: 1, minHeight: layout.touchTarget, justifyContent: 'center', paddingLeft: spacing.md, paddingRight: 2 },
  labelBesideSpeaker: { paddingLeft: 46 },
  narrowName: { fontSize: 16 },
  outline: { position: 'absolute', top: -2, right: -2, bottom: -2, left: -2, borderWidth: 3, borderRadius: radii.button + 2 },
  checkMark: { position: 'absolute', top: -7, right: -7 },
  speaker: { position: 'absolute', left: 0, bottom: 0 }
})
