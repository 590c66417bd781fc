import { Input } from '@rneui/themed'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'
import { FieldError } from './FieldError'
import { FieldLabel } from './FieldLabel'
import { Icon } from './Icon'

/** A labelled input with its translated `error` below. Other props go to the TextInput. */
export const TextField = ({ label, error, isInvalid = Boolean(error), icon, right, isCompact = false, style, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={style}>
      <FieldLabel isCompact={isCompact}>{label}</FieldLabel>
      <Input
        accessibilityLabel={label}
        accessibilityHint={error || undefined}
        leftIcon={icon && <Icon name={icon} size={17} color={colors.textSecondary} />}
        rightIcon={right}
        inputContainerStyle={[inputProps.multiline && styles.multilineContainer, isFocused && styles.focused, isInvalid && styles.invalid]}
        inputStyle={[inputProps.multiline && styles.multilineInput]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  // The container holds part of the padding, so that scrolled text does not touch the border.
  multilineContainer: { paddingVertical: 8 },
  multilineInput: { minHeight: 34, paddingTop: 6, paddingBottom: 6, textAlignVertical: 'top' },
  focused: { borderColor: colors.dark },
  invalid: { borderColor: colors.error }
})
