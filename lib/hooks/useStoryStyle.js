import { useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import { colors } from '../constants/colors'
import { themes } from '../constants/themes'
import { fontFamilies, getChoiceTypography, getReaderTypography, maxFontScales } from '../constants/typography'

// Choices and answers are bold and sit in narrow cards, so they grow less than the story text.
const CHOICE_SCALES = { s: 1, m: 1, l: 1.1, xl: 1.2 }
const EXPLANATION_SCALE = 0.9
const UNDERLINE_DEPTH = 5
const DYSLEXIC_CAPTION = { fontFamily: fontFamilies.dyslexic, fontSize: 14, lineHeight: 22 }

const scaleText = (style, scale) => ({
  ...style,
  fontSize: Math.round(style.fontSize * scale),
  lineHeight: Math.round(style.lineHeight * scale)
})

const createStoryStyle = ({ theme, font, textSize, fontScale }) => {
  const { accent, container } = themes[theme]
  const { fontFamily, boldFontFamily, fontSize, lineHeight, wordGap } = getReaderTypography(font, textSize)
  const isDyslexic = font === 'dyslexic'
  const choiceText = scaleText(getChoiceTypography(font), CHOICE_SCALES[textSize])
  return {
    accent,
    container,
    background: isDyslexic ? colors.backgroundDyslexic : colors.background,
    surface: isDyslexic ? colors.surfaceDyslexic : colors.surface,
    page: isDyslexic ? colors.backgroundDyslexic : colors.surface,
    boldFontFamily,
    // The system scales the text itself, but not these distances.
    wordGap: wordGap * fontScale,
    scaledLineHeight: lineHeight * fontScale,
    underlineBottom: ((lineHeight - fontSize) / 2 - UNDERLINE_DEPTH) * fontScale,
    text: { fontFamily, fontSize, lineHeight, color: colors.textPrimary },
    choiceText,
    captionText: isDyslexic ? DYSLEXIC_CAPTION : undefined,
    explanationText: scaleText({ ...choiceText, fontFamily }, EXPLANATION_SCALE)
  }
}

/** Returns the colors and fonts in which a story is shown to a profile, stable across renders. */
export const useStoryStyle = ({ theme }, { font, textSize }) => {
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.readerText)
  return useMemo(() => createStoryStyle({ theme, font, textSize, fontScale }), [theme, font, textSize, fontScale])
}
