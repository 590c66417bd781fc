import { StyleSheet } from 'react-native'
import { colors } from '../constants/colors'
import { Text } from './Text'

/** The visible label above a control. It is hidden from screen readers, so the control needs its own label. */
export const FieldLabel = ({ isCompact = false, children }) => (
  <Text aria-hidden variant={isCompact ? 'caption' : 'label'} color={isCompact ? colors.textSecondary : colors.textPrimary} style={styles.label}>
    {children}
  </Text>
)

const styles = StyleSheet.create({
  label: { marginBottom: 6 }
})
