import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'
import { radii, spacing } from '../constants/layout'
import { SpeakerButton } from './SpeakerButton'
import { Sprite } from './Sprite'
import { Text } from './Text'
import { useAnnouncement } from '../hooks/useAnnouncement'

/** A dark notice for a condition that passes, such as being offline. */
export const StatusBanner = ({ title, message, sprite = 'satellite-antenna', isSpoken = false, style }) => {
  useAnnouncement(title)

  return (
    <View style={[styles.banner, style]}>
      {isSpoken && <SpeakerButton text={[title, message].filter(Boolean).join('\n')} color={colors.textInverse} style={styles.speaker} />}
      <View accessible role='alert' style={styles.text}>
        <Text variant='label' color={colors.textInverse}>{title}</Text>
        {message && <Text variant='footnote' color={colors.textInverseSecondary}>{message}</Text>}
      </View>
      <View style={styles.disc}>
        <Sprite name={sprite} size={38} />
      </View>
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
  text: { flex: 1, gap: 2, marginRight: spacing.sm },
  disc: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, backgroundColor: colors.surface }
})
