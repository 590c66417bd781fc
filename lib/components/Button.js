import { Button as ElementsButton } from '@rneui/themed'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { colors } from '../constants/colors'
import { layout, radii, shadow, spacing } from '../constants/layout'
import { maxFontScales, typography } from '../constants/typography'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

const TITLE_PROPS = { maxFontSizeMultiplier: maxFontScales.control }

const variants = {
  primary: { color: colors.textPrimary, backgroundColor: colors.primary, borderColor: colors.primaryBorder },
  secondary: { color: colors.textPrimary, backgroundColor: colors.surface, borderColor: colors.divider },
  dark: { color: colors.textInverse, backgroundColor: colors.dark, borderColor: colors.darkBorder },
  danger: { color: colors.textInverse, backgroundColor: colors.error, borderColor: colors.errorBorder },
  pill: { color: colors.textPrimary, backgroundColor: colors.surface },
  text: { color: colors.primaryText, backgroundColor: colors.transparent },
  dangerText: { color: colors.error, backgroundColor: colors.transparent }
}

/**
 * The app's button. A long `title` wraps. While `isLoading`, a spinner replaces the icon and presses are ignored.
 *
 * @param {'primary'|'secondary'|'dark'|'danger'|'pill'|'text'|'dangerText'} props.variant
 * @param {boolean} props.isInert Disables the button without changing its look, for `useDoubleTapGuard`.
 * @param {'large'|'medium'} props.size Applies to the variants that have a border.
 */
export const Button = ({
  title, icon, onPress, variant = 'primary', size = 'large', isLoading = false, disabled = false, isInert = false,
  accessibilityLabel = title, style
}) => {
  const { color, backgroundColor, borderColor } = variants[variant]
  const hasBorder = borderColor !== undefined
  const contentColor = disabled ? colors.textSecondary : color
  const iconElement = icon && <Icon name={icon} size={hasBorder ? 18 : 15} color={contentColor} />

  return (
    <ElementsButton
      TouchableComponent={Touchable}
      type={hasBorder ? 'solid' : 'clear'}
      title={title}
      icon={isLoading ? <ActivityIndicator aria-hidden color={contentColor} /> : iconElement}
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isInert}
      onPress={isLoading ? undefined : onPress}
      style={styles.touchable}
      containerStyle={[style]}
      buttonStyle={[hasBorder ? styles[size] : styles.flat, styles[variant], { backgroundColor, borderColor }]}
      titleStyle={[hasBorder ? styles[`${size}Title`] : typography.label, { color }]}
      titleProps={TITLE_PROPS}
      disabledStyle={disabled ? styles.disabled : { backgroundColor, borderColor }}
      disabledTitleStyle={{ color: contentColor }}
    />
  )
}

const styles = StyleSheet.create({
  touchable: { borderRadius: radii.button },
  large: { minHeight: layout.buttonHeight, borderBottomWidth: 4 },
  medium: { minHeight: 52, gap: spacing.xs, paddingHorizontal: spacing.sm, borderBottomWidth: 4 },
  flat: { minHeight: layout.touchTarget, gap: spacing.xs },
  secondary: { borderWidth: 2 },
  pill: { borderRadius: radii.pill, ...shadow },
  disabled: { borderColor: colors.divider },
  largeTitle: { ...typography.heading, lineHeight: 24 },
  mediumTitle: { ...typography.heading, fontSize: 17, lineHeight: 21 }
})
