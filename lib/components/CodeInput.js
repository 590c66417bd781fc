import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { colors } from '../constants/colors'
import { DigitBoxes } from './DigitBoxes'

/**
 * An input for a one-time code, with autofill. `onChangeText` receives at most `length` digits.
 * It has no `maxLength`, which would truncate pasted text before the digits are extracted.
 */
export const CodeInput = ({ value, onChangeText, length = 6, label, hasError = false, style, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={[styles.container, style]}>
      <DigitBoxes aria-hidden value={value} length={length} hasError={hasError} isFocused={isFocused} />
      <TextInput
        caretHidden
        accessibilityLabel={label}
        autoComplete='one-time-code'
        inputMode='numeric'
        selectionColor={colors.transparent}
        value={value}
        onChangeText={text => onChangeText(extractCode(text, value, length))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
    </View>
  )
}

// A complete code in the inserted text replaces the digits typed before it, and any other number around it is ignored.
const extractCode = (text, previousValue, length) => {
  const normalizedText = text.normalize('NFKC')
  const insertedText = normalizedText.startsWith(previousValue) ? normalizedText.slice(previousValue.length) : normalizedText
  const completeCode = insertedText.match(new RegExp(`(?:^|\\D)(\\d{${length}})(?!\\d)`))?.[1]
  const insertedDigits = removeNonDigits(insertedText)
  return completeCode ?? (insertedDigits.length === length ? insertedDigits : removeNonDigits(normalizedText).slice(0, length))
}

const removeNonDigits = text => text.replace(/\D/g, '')

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  // iOS sends no touches to a view with an opacity below 0.01, and the paste menu needs them.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: colors.transparent, outlineStyle: 'solid', outlineWidth: 0 }
})
