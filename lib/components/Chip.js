import { Chip as ElementsChip } from '@rneui/themed'
import { StyleSheet } from 'react-native'
import { colors } from '../constants/colors'
import { radii, shadow } from '../constants/layout'
import { Avatar } from './Avatar'
import { Icon } from './Icon'
import { Sprite } from './Sprite'
import { Touchable } from './Touchable'

/**
 * A selectable label with an optional `sprite` or `avatar`.
 *
 * @param {'outline'|'solid'} props.variant `outline` is a checkbox, `solid` a radio button.
 */
export const Chip = ({ label, isSelected = false, onPress, sprite, avatar, variant = 'outline', disabled = false, style }) => {
  const isSolid = variant === 'solid'

  return (
    <ElementsChip
      TouchableComponent={Touchable}
      accessibilityRole={isSolid ? 'radio' : 'checkbox'}
      accessibilityLabel={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.touchable}
      containerStyle={[style]}
      buttonStyle={[styles[variant], isSelected && styles[`${variant}Selected`], avatar && styles.withAvatar]}
      titleStyle={[isSolid && isSelected && styles.inverseTitle]}
    >
      {sprite && <Sprite name={sprite} size={22} />}
      {avatar && <Avatar avatar={avatar} size={40} />}
      {label}
      {isSelected && !isSolid && <Icon name='check' size={12} />}
    </ElementsChip>
  )
}

const styles = StyleSheet.create({
  touchable: { borderRadius: radii.pill },
  outline: { borderWidth: 2, borderColor: colors.divider, backgroundColor: colors.surface },
  outlineSelected: { borderColor: colors.dark, backgroundColor: colors.primaryContainer },
  solid: { backgroundColor: colors.surface, ...shadow },
  solidSelected: { backgroundColor: colors.dark },
  withAvatar: { minHeight: 52, paddingLeft: 6 },
  inverseTitle: { color: colors.textInverse }
})
