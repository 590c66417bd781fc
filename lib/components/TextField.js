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
        inputContainerStyle={[isFocused && styles.focused, isInvalid && styles.invalid]}
        inputStyle={[inputProps.multiline && styles.multiline]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  multiline: { paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  focused: { borderColor: colors.dark },
  invalid: { borderColor: colors.error }
})
