import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { CheckMark } from '../../components/CheckMark'
import { SectionHeading } from '../../components/SectionHeading'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { colors } from '../../constants/colors'
import { radii, spacing } from '../../constants/layout'
import { getReaderTypography, maxFontScales } from '../../constants/typography'
import { getLevelSample } from './levelSamples'
import { LEXILE_RANGE } from './profileFields'
import { SegmentedControl } from './SegmentedControl'

const FONTS = ['standard', 'dyslexic']
const LABEL_SIZES = { s: 14, m: 17, l: 20, xl: 24 }
const GLYPH_SAMPLE = 'Aa'

/** The font and text size, with a preview in the Reader's own typography. */
export const FontFields = ({ fields: { font, textSize, language, heroName }, onChange }) => {
  const { t } = useTranslation()
  const { fontFamily, fontSize, lineHeight } = getReaderTypography(font, textSize)
  const sizeOptions = Object.entries(LABEL_SIZES).map(([value, labelSize]) => ({
    value,
    labelSize,
    label: value.toUpperCase(),
    accessibilityLabel: t(`profileForm.textSizes.${value}`)
  }))

  return (
    <>
      <SectionHeading title={t('profileForm.fontHeading')} />
      <View role='radiogroup' style={styles.fonts}>
        {FONTS.map((value) => (
          <Touchable
            key={value}
            role='radio'
            aria-checked={value === font}
            accessibilityLabel={t(`profileForm.fonts.${value}`)}
            onPress={() => onChange({ font: value })}
            style={[styles.font, value === font && styles.selectedFont]}
          >
            <Text variant='title' style={[styles.glyphs, { fontFamily: getReaderTypography(value, textSize).boldFontFamily }]}>{GLYPH_SAMPLE}</Text>
            <Text variant='caption' align='center' maxFontSizeMultiplier={maxFontScales.control}>{t(`profileForm.fonts.${value}`)}</Text>
            {value === font && <CheckMark size={26} style={styles.checkMark} />}
          </Touchable>
        ))}
      </View>
      <SegmentedControl label={t('profileForm.textSize')} options={sizeOptions} value={textSize} onChange={(value) => onChange({ textSize: value })} />
      <View style={[styles.preview, font === 'dyslexic' && styles.dyslexicPreview]}>
        <Text accessibilityLanguage={language} maxFontSizeMultiplier={maxFontScales.readerText} style={{ fontFamily, fontSize, lineHeight }}>
          {getLevelSample({ language, heroName, lexile: LEXILE_RANGE.min })}
        </Text>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  fonts: { flexDirection: 'row', gap: 10 },
  font: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.input
  },
  // Both fonts are taller than Fredoka, and a native Text clips glyphs to its line height.
  glyphs: { lineHeight: 36 },
  selectedFont: { borderColor: colors.textPrimary, backgroundColor: colors.primaryContainer },
  checkMark: { position: 'absolute', top: -8, right: -8 },
  preview: { paddingVertical: spacing.xs, paddingHorizontal: spacing.sm, borderRadius: radii.input, backgroundColor: colors.background },
  dyslexicPreview: { backgroundColor: colors.backgroundDyslexic }
})
