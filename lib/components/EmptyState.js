import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { layout, spacing } from '../constants/layout'
import { Illustration } from './Illustration'
import { TitledMessage } from './TitledMessage'

const MAX_DISPLAY_TITLE_LENGTH = 30

/** An `illustration` or `sprite`, a title and a message, centered in the free space. `children` are its actions. */
export const EmptyState = ({ illustration, sprite, tint, title, message, isSpoken = false, children, style }) => {
  const isCompact = useWindowDimensions().height < layout.compactHeight
  const titleVariant = isCompact || title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'

  return (
    <View style={[styles.container, style]}>
      {illustration ?? <Illustration sprite={sprite} tint={tint} size={200} />}
      <View style={[styles.text, isCompact && styles.compactText]}>
        <TitledMessage title={title} message={message} titleVariant={titleVariant} isSpoken={isSpoken} />
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xs },
  text: { maxWidth: 330, gap: spacing.sm, marginTop: spacing.xl },
  compactText: { maxWidth: '100%', gap: spacing.xs, marginTop: spacing.sm },
  actions: { width: '100%', maxWidth: 330, gap: spacing.xs, marginTop: spacing.xl }
})
