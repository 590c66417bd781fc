import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'
import { radii, spacing } from '../constants/layout'
import { Icon } from './Icon'
import { Text } from './Text'

/** A short status label. */
export const Badge = ({ label, icon, color = colors.success, backgroundColor = colors.successContainer, style }) => (
  <View style={[styles.badge, { backgroundColor }, style]}>
    {icon && <Icon name={icon} size={12} color={color} />}
    <Text variant='caption' color={color} style={styles.label}>{label}</Text>
  </View>
)

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill
  },
  label: { flexShrink: 1 }
})
