import { Switch } from '@rneui/themed'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { colors } from '../../constants/colors'
import { layout, spacing } from '../../constants/layout'

/** The whole row is the switch, for the thumb and for a screen reader. */
export const SwitchRow = ({ title, hint, value, onChange }) => (
  <Touchable role='switch' aria-checked={value} accessibilityLabel={title} accessibilityHint={hint} onPress={() => onChange(!value)} style={styles.row}>
    <View style={styles.texts}>
      <Text variant='label'>{title}</Text>
      <Text variant='footnote' color={colors.textSecondary}>{hint}</Text>
    </View>
    <View aria-hidden style={styles.indicator}><Switch value={value} /></View>
  </Touchable>
)

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.touchTarget,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider
  },
  texts: { flex: 1 },
  indicator: { pointerEvents: 'none' }
})
