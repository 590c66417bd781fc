import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'
import { spacing } from '../constants/layout'
import { Icon } from './Icon'
import { Text } from './Text'

/** A privacy statement after a green shield icon. */
export const PrivacyPromise = ({ text, style }) => (
  <View style={[styles.row, style]}>
    <Icon name='shield-halved' size={15} color={colors.success} />
    <Text variant='caption' color={colors.textSecondary} style={styles.text}>{text}</Text>
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 }
})
