import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Chip } from '../../components/Chip'
import { SectionHeading } from '../../components/SectionHeading'
import { layout, spacing } from '../../constants/layout'
import { valueSprites } from '../../constants/storyValues'
import { MAX_VALUE_COUNT } from './profileFields'

export const ValueChips = ({ values, onChange }) => {
  const { t } = useTranslation()
  const isCompact = useWindowDimensions().width < layout.compactWidth

  return (
    <>
      <SectionHeading title={t('profileForm.values')} detail={t('profileForm.valueCount', { count: values.length, max: MAX_VALUE_COUNT })} />
      <View style={styles.chips}>
        {Object.entries(valueSprites).map(([value, sprite]) => {
          const isSelected = values.includes(value)
          return (
            <Chip
              key={value}
              label={t(`values.${value}`)}
              sprite={sprite}
              isSelected={isSelected}
              disabled={!isSelected && values.length >= MAX_VALUE_COUNT}
              onPress={() => onChange(isSelected ? values.filter((other) => other !== value) : [...values, value])}
              style={isCompact && styles.compactChip}
            />
          )
        })}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  compactChip: { flexGrow: 1 }
})
