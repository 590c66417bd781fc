import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { radii, spacing } from '../../constants/layout'
import { getLevelSample } from './levelSamples'
import { LEXILE_RANGE } from './profileFields'
import { RangeSlider } from './RangeSlider'

/** Sets `lexile` and shows a sentence of that difficulty in the story `language`. */
export const LevelPicker = ({ lexile, language, heroName, autoLevel, onChange }) => {
  const { t } = useTranslation()
  const { min, max, step } = LEXILE_RANGE
  const levelText = t('formats.lexile', { lexile })

  return (
    <View style={styles.picker}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text variant='heading' role='heading'>{t('profileForm.level')}</Text>
          <Text variant='footnote' color={colors.textSecondary}>{t(autoLevel ? 'profileForm.levelAdjusts' : 'profileForm.levelFixed')}</Text>
        </View>
        <Text variant='display'>{levelText}</Text>
      </View>
      <View style={styles.row}>
        <IconButton variant='filled' icon='minus' label={t('profileForm.lowerLevel')} disabled={lexile <= min} onPress={() => onChange(lexile - step)} />
        <RangeSlider label={t('profileForm.level')} valueText={levelText} range={LEXILE_RANGE} value={lexile} onChange={onChange} style={styles.fill} />
        <IconButton variant='filled' icon='plus' label={t('profileForm.raiseLevel')} disabled={lexile >= max} onPress={() => onChange(lexile + step)} />
      </View>
      <View style={styles.sample}>
        <Text variant='caption' color={colors.primaryText}>{t('profileForm.levelSample')}</Text>
        <Text variant='story' accessibilityLanguage={language}>{getLevelSample({ language, lexile, heroName })}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  sample: { padding: spacing.sm, borderRadius: radii.input, backgroundColor: colors.primaryContainer }
})
