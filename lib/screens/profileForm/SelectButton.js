import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { FieldError } from '../../components/FieldError'
import { FieldLabel } from '../../components/FieldLabel'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { colors } from '../../constants/colors'
import { radii, spacing } from '../../constants/layout'

/** Looks like a compact `TextField` and opens a sheet of options. */
export const SelectButton = ({ label, valueLabel, error, onPress }) => {
  const { t } = useTranslation()
  const text = valueLabel ?? t('profileForm.choose')

  const open = () => {
    Keyboard.dismiss()
    onPress()
  }

  return (
    <View>
      <FieldLabel isCompact>{label}</FieldLabel>
      <Touchable accessibilityLabel={t('formats.labelledValue', { label, value: text })} accessibilityHint={error} onPress={open} style={[styles.box, error && styles.errorBox]}>
        <Text color={valueLabel ? colors.textPrimary : colors.textSecondary} style={styles.value}>{text}</Text>
        <Icon name='chevron-down' size={12} color={colors.textSecondary} />
      </Touchable>
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: 54,
    paddingLeft: 14,
    paddingRight: 10,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.input
  },
  errorBox: { borderColor: colors.error },
  value: { flex: 1, fontSize: 17 }
})
