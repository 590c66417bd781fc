import { StyleSheet, View } from 'react-native'
import { spacing } from '../constants/layout'
import { SpeakerButton } from './SpeakerButton'
import { Text } from './Text'

/** A heading with a button that speaks it. `spokenText` replaces `text` in speech. */
export const SpokenHeading = ({
  text, spokenText = text, variant = 'title', color, speakerColor, language, isCentered = false, style, ...textProps
}) => (
  <View style={[styles.row, isCentered && styles.centered, style]}>
    <SpeakerButton text={spokenText} language={language} color={speakerColor} style={styles.speaker} />
    <Text role='heading' variant={variant} color={color} align={isCentered ? 'center' : undefined} style={styles.text} {...textProps}>
      {text}
    </Text>
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  centered: { justifyContent: 'center' },
  // Negative margins align the icon with the content edge and keep the full touch target.
  speaker: { marginLeft: -10, marginVertical: -spacing.xs },
  text: { flexShrink: 1 }
})
