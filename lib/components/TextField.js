import { Input } from '@rneui/themed'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'
import { FieldError } from './FieldError'
import { Icon } from './Icon'
import { Text } from './Text'

/** A labelled input with its translated `error` below. Other props go to the TextInput. */
export const TextField = ({ label, error, isInvalid = Boolean(error), icon, right, isCompact = false, onFocus, onBlur, style, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false)

  const handleFocus = event => {
    setIsFocused(true)
    onFocus?.(event)
  }

  const handleBlur = event => {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View style={style}>
      <Text variant={isCompact ? 'caption' : 'label'} color={isCompact ? colors.textSecondary : colors.textPrimary} style={styles.label}>
        {label}
      </Text>
      <Input
        accessibilityLabel={label}
        leftIcon={icon && <Icon name={icon} size={17} color={colors.textSecondary} />}
        rightIcon={right}
        inputContainerStyle={[isFocused && styles.focused, isInvalid && styles.invalid]}
        inputStyle={[inputProps.multiline && styles.multiline]}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  label: { marginBottom: 6 },
  multiline: { paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  focused: { borderColor: colors.dark },
  invalid: { borderColor: colors.error }
})
