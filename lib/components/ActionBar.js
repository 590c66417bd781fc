import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { contentColumn, layout, spacing } from '../constants/layout'
import { SpeakerButton } from './SpeakerButton'

/**
 * A screen's actions, above the home bar. `speakerText` adds a speaker button beside the first action.
 * `accessory` spans the full width above them.
 */
export const ActionBar = ({ speakerText, speakerColor, backgroundColor, accessory, children, style }) => {
  const insets = useSafeAreaInsets()

  return (
    <View style={[styles.bar, { backgroundColor, paddingBottom: Math.max(insets.bottom, spacing.md) }, style]}>
      <View style={styles.column}>
        {accessory}
        <View style={styles.row}>
          {speakerText && <SpeakerButton text={speakerText} color={speakerColor} style={styles.speaker} />}
          <View style={styles.actions}>{children}</View>
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.sm },
  column: { ...contentColumn, gap: spacing.sm, paddingHorizontal: layout.screenPadding },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  speaker: { marginLeft: -spacing.xs, marginRight: spacing.xxs, marginTop: spacing.xxs },
  actions: { flex: 1, gap: spacing.xs }
})
