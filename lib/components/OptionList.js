import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'
import { radii, spacing } from '../constants/layout'
import { CheckMark } from './CheckMark'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** A titled radio group for a sheet. `options` are `{ value, label }`; `isGrid` puts short labels three to a row. */
export const OptionList = ({ title, options, value, onSelect, isGrid = false }) => (
  <View>
    <Text variant='title' role='heading' align='center'>{title}</Text>
    <View role='radiogroup' style={[styles.options, isGrid && styles.grid]}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role='radio'
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.option, isGrid && styles.gridOption, isSelected && styles.selectedOption]}
          >
            <Text variant='label' align={isGrid ? 'center' : 'left'} style={styles.label}>{option.label}</Text>
            {isSelected && !isGrid && <CheckMark size={24} />}
          </Touchable>
        )
      })}
    </View>
  </View>
)

const styles = StyleSheet.create({
  options: { gap: spacing.xs, marginTop: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.input,
    backgroundColor: colors.surface
  },
  gridOption: { width: '31%', flexGrow: 1, maxWidth: '33%', paddingHorizontal: 0 },
  selectedOption: { borderColor: colors.textPrimary, backgroundColor: colors.primaryContainer },
  label: { flex: 1 }
})
