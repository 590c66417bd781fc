import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { colors } from '../constants/colors'
import { DigitBoxes } from './DigitBoxes'

export const CODE_LENGTH = 6
const COMPLETE_CODE_PATTERN = new RegExp(`(?:^|\\D)(\\d{${CODE_LENGTH}})(?!\\d)`)

/**
 * An input for a one-time code, with autofill. `onChangeText` receives at most `CODE_LENGTH` digits.
 * It has no `maxLength`, which would truncate pasted text before the digits are extracted.
 */
export const CodeInput = ({ value, onChangeText, label, hasError = false, style, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={[styles.container, style]}>
      <DigitBoxes aria-hidden value={value} length={CODE_LENGTH} hasError={hasError} isFocused={isFocused} />
      <TextInput
        caretHidden
        accessibilityLabel={label}
        autoComplete='one-time-code'
        inputMode='numeric'
        selectionColor={colors.transparent}
        value={value}
        onChangeText={text => onChangeText(extractCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
    </View>
  )
}

// A complete code in the inserted text replaces the digits typed before it, and any other number around it is ignored.
const extractCode = (text, previousValue) => {
  const normalizedText = text.normalize('NFKC')
  const insertedText = normalizedText.startsWith(previousValue) ? normalizedText.slice(previousValue.length) : normalizedText
  const completeCode = insertedText.match(COMPLETE_CODE_PATTERN)?.[1]
  const insertedDigits = removeNonDigits(insertedText)
  return completeCode ?? (insertedDigits.length === CODE_LENGTH ? insertedDigits : removeNonDigits(normalizedText).slice(0, CODE_LENGTH))
}

const removeNonDigits = text => text.replace(/\D/g, '')

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // iOS sends no touches to a view with an opacity below 0.01, and the paste menu needs them.
    opacity: 0.02,
    // The invisible text is so narrow that a tap always puts the caret after it.
    fontSize: 1,
    color: colors.transparent,
    outlineWidth: 0
  }
})
