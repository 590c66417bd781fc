import { useMemo } from 'react'
import { colors } from '../constants/colors'
import { themes } from '../constants/themes'
import { getChoiceTypography, getReaderTypography } from '../constants/typography'

/** Returns the colors and fonts in which a story is shown to a profile, stable across renders. */
export const useStoryStyle = ({ theme }, { font, textSize }) => useMemo(() => {
  const { accent, container } = themes[theme]
  const { fontFamily, boldFontFamily, fontSize, lineHeight, wordGap } = getReaderTypography(font, textSize)
  const isDyslexic = font === 'dyslexic'
  const choiceText = { ...getChoiceTypography(font), fontVariant: ['no-common-ligatures'] }
  return {
    accent,
    container,
    background: isDyslexic ? colors.backgroundDyslexic : colors.background,
    surface: isDyslexic ? colors.surfaceDyslexic : colors.surface,
    page: isDyslexic ? colors.backgroundDyslexic : colors.surface,
    boldFontFamily,
    wordGap,
    text: { fontFamily, fontSize, lineHeight, color: colors.textPrimary, fontVariant: ['no-common-ligatures'] },
    choiceText,
    explanationText: { ...choiceText, fontFamily }
  }
}, [theme, font, textSize])
