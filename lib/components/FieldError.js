import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'
import { spacing } from '../constants/layout'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { Icon } from './Icon'
import { Text } from './Text'

/** The error under an input. `announcement` replaces a `message` that changes too often to announce, such as a countdown. */
export const FieldError = ({ message, announcement = message, isCentered = false, style }) => {
  useAnnouncement(announcement)
  if (!message) return null

  return (
    <View accessible role='alert' style={[styles.row, isCentered && styles.centered, style]}>
      <Icon name='circle-exclamation' size={15} color={colors.error} style={styles.icon} />
      <Text variant='caption' color={colors.error} style={styles.message}>{message}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  centered: { justifyContent: 'center' },
  icon: { marginTop: 1.5 },
  message: { flexShrink: 1 }
})
