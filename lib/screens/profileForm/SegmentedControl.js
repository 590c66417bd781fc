import { StyleSheet, View } from 'react-native'
import { FieldLabel } from '../../components/FieldLabel'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { colors } from '../../constants/colors'
import { layout, radii } from '../../constants/layout'
import { maxFontScales } from '../../constants/typography'

/** A row of radios. `options` are `{ value, label, accessibilityLabel?, labelSize? }`. */
export const SegmentedControl = ({ label, isLabelVisible = false, options, value, onChange }) => (
  <View>
    {isLabelVisible && <FieldLabel isCompact>{label}</FieldLabel>}
    <View role='radiogroup' accessibilityLabel={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role='radio'
            aria-checked={isSelected}
            accessibilityLabel={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant='label'
              align='center'
              color={isSelected ? colors.textInverse : colors.textPrimary}
              maxFontSizeMultiplier={maxFontScales.control}
              style={option.labelSize && { fontSize: option.labelSize, lineHeight: 30 }}
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  </View>
)

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: colors.background },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: layout.touchTarget, borderRadius: radii.input },
  selectedSegment: { backgroundColor: colors.dark }
})
