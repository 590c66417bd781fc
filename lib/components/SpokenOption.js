import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { layout, radii, shadow, spacing } from '../constants/layout'
import { SpeakerButton } from './SpeakerButton'
import { Touchable } from './Touchable'

/** A tappable card with a speaker for `text` beside it: a story choice or a quiz answer. */
export const SpokenOption = ({ text, language, speakerColor, backgroundColor, borderColor = backgroundColor, style, ...props }) => {
  const isCompact = useWindowDimensions().width < layout.compactWidth
  return (
    <View style={styles.row}>
      <SpeakerButton text={text} language={language} color={speakerColor} style={styles.speaker} />
      <Touchable
        accessibilityLanguage={language}
        style={[styles.card, isCompact && styles.compactCard, { backgroundColor, borderColor }, style]}
        {...props}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  speaker: { marginLeft: -spacing.sm, marginRight: spacing.xxs },
  card: {
    ...shadow,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.button
  },
  compactCard: { gap: spacing.xs, paddingHorizontal: spacing.xs }
})
