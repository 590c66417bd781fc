import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextField } from '../../components/TextField'
import { MAX_NAME_LENGTH, NAME_PATTERN, normalizeName } from './profileFields'

/** The text field for the form's `name` or `heroName`. */
export const NameField = ({ name, label, placeholder, isRequired = false, onBeforeChange }) => {
  const { t } = useTranslation()

  const validate = (text) => {
    const normalizedText = normalizeName(text)
    if (!normalizedText) return !isRequired || t('profileForm.nameRequired')
    if ([...normalizedText].length > MAX_NAME_LENGTH) return t('common.tooLong', { max: MAX_NAME_LENGTH })
    return NAME_PATTERN.test(normalizedText) || t('profileForm.nameInvalid')
  }

  const { field: { ref, value, onChange }, fieldState: { error } } = useController({ name, rules: { validate } })

  const changeText = (text) => {
    onBeforeChange?.(text)
    onChange(text)
  }

  return (
    <TextField
      ref={ref}
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={changeText}
      error={error?.message}
      isCompact
      autoCapitalize='words'
      autoComplete='off'
      autoCorrect={false}
      returnKeyType='done'
    />
  )
}
