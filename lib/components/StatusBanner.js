import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { colors } from '../constants/colors'
import { layout, radii, spacing } from '../constants/layout'
import { maxFontScales } from '../constants/typography'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { SpeakerButton } from './SpeakerButton'
import { Sprite } from './Sprite'
import { Text } from './Text'

/** A dark notice for a condition that passes, such as being offline. */
export const StatusBanner = ({ title, message, sprite = 'satellite-antenna', isSpoken = false, style }) => {
  const { width, fontScale } = useWindowDimensions()
  useAnnouncement(title)

  return (
    <View style={[styles.banner, style]}>
      {isSpoken && <SpeakerButton text={[title, message].filter(Boolean).join('\n')} color={colors.textInverse} style={styles.speaker} />}
      <View accessible role='alert' style={styles.text}>
        <Text variant='label' color={colors.textInverse} maxFontSizeMultiplier={maxFontScales.control}>{title}</Text>
        {message && <Text variant='footnote' color={colors.textInverseSecondary} maxFontSizeMultiplier={maxFontScales.control}>{message}</Text>}
      </View>
      {width / fontScale >= layout.compactWidth && (
        <View style={styles.disc}>
          <Sprite name={sprite} size={38} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.dark
  },
  speaker: { marginLeft: -spacing.sm },
  text: { flex: 1, gap: 2 },
  disc: { width: 56, height: 56, marginLeft: spacing.sm, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, backgroundColor: colors.surface }
})
