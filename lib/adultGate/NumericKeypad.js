import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../components/Icon'
import { Text } from '../components/Text'
import { Touchable } from '../components/Touchable'
import { colors } from '../constants/colors'
import { layout, radii, shadow, spacing } from '../constants/layout'

const DIGIT_ROWS = [['1', '2', '3'], ['4', '5', '6'], ['7', '8', '9']]
const ROW_COUNT = 4
const MAX_KEY_HEIGHT = 68

/** A phone keypad whose keys grow into the free height. */
export const NumericKeypad = ({ onDigit, onDelete, disabled }) => {
  const { t } = useTranslation()

  const renderDigitKey = (digit) => (
    <Touchable key={digit} onPress={() => onDigit(digit)} disabled={disabled} style={[styles.key, disabled ? styles.disabledKey : styles.digitKey]}>
      <Text variant='display' color={disabled ? colors.textSecondary : colors.textPrimary} maxFontSizeMultiplier={1.3} style={styles.digit}>{digit}</Text>
    </Touchable>
  )

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => <View key={digits[0]} style={styles.row}>{digits.map(renderDigitKey)}</View>)}
      <View style={styles.row}>
        <View style={styles.key} />
        {renderDigitKey('0')}
        <Touchable accessibilityLabel={t('adultGate.deleteDigit')} onPress={onDelete} disabled={disabled} style={styles.key}>
          <Icon name='delete-left' size={24} />
        </Touchable>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  keypad: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 324,
    maxHeight: ROW_COUNT * (MAX_KEY_HEIGHT + spacing.xs),
    gap: spacing.xs
  },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm, minHeight: layout.touchTarget },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
  digit: { fontSize: 28 },
  digitKey: { backgroundColor: colors.surface, ...shadow },
  disabledKey: { backgroundColor: colors.divider }
})
