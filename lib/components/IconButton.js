import { StyleSheet } from 'react-native'
import { colors } from '../constants/colors'
import { layout, radii, shadow } from '../constants/layout'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/**
 * A square button that shows only an icon.
 *
 * @param {string} props.label The accessible name.
 * @param {'raised'|'filled'|'plain'} props.variant
 */
export const IconButton = ({ icon, label, onPress, variant = 'raised', color, disabled = false, style }) => (
  <Touchable
    accessibilityLabel={label}
    disabled={disabled}
    onPress={onPress}
    style={[styles.button, disabled && variant !== 'plain' ? styles.disabled : styles[variant], style]}
  >
    <Icon name={icon} color={disabled ? colors.outline : color} />
  </Touchable>
)

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input
  },
  raised: { backgroundColor: colors.surface, ...shadow },
  filled: { backgroundColor: colors.background },
  disabled: { backgroundColor: colors.divider }
})
