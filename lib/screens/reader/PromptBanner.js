import { StyleSheet, View } from 'react-native'
import { SpeakerButton } from '../../components/SpeakerButton'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { radii, spacing } from '../../constants/layout'

const OVERHANG = 20
const BANNER_HEIGHT = 72

/** The heading below the text. `children` is a picture that overhangs the top edge and is cut off at the bottom. */
export const PromptBanner = ({ text, color, children }) => (
  <View style={[styles.banner, { backgroundColor: color }]}>
    <SpeakerButton text={text} color={colors.textInverse} style={styles.speaker} />
    <Text variant='heading' role='heading' maxFontSizeMultiplier={1.3} aria-live='polite' color={colors.textInverse} style={styles.text}>{text}</Text>
    <View style={styles.picture}>{children}</View>
  </View>
)

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: BANNER_HEIGHT,
    marginTop: OVERHANG,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card
  },
  speaker: { marginLeft: -spacing.sm },
  text: { flex: 1, paddingVertical: spacing.xs },
  picture: { alignSelf: 'flex-end', maxHeight: BANNER_HEIGHT + OVERHANG, marginTop: -OVERHANG, overflow: 'hidden' }
})
