/** One family per weight: on Android, `fontWeight` on a custom font selects the system font. */
export const fontFamilies = {
  regular: 'Fredoka-Regular',
  medium: 'Fredoka-Medium',
  semiBold: 'Fredoka-SemiBold',
  story: 'Andika-Regular',
  storyBold: 'Andika-Bold',
  dyslexic: 'OpenDyslexic-Regular',
  dyslexicBold: 'OpenDyslexic-Bold'
}

export const typography = {
  display: { fontFamily: fontFamilies.semiBold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 20, lineHeight: 26 },
  label: { fontFamily: fontFamilies.medium, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 18 },
  story: { fontFamily: fontFamilies.story, fontSize: 18, lineHeight: 26 },
  choice: { fontFamily: fontFamilies.storyBold, fontSize: 18, lineHeight: 24 }
}

/** Limits of the system font scale. Text that starts large grows less, so that a word still fits a phone's line. */
export const maxFontScales = { display: 1.4, title: 1.5, heading: 1.6, label: 1.8, body: 2, choice: 1.5, control: 1.5, readerText: 1.5 }

const readerFonts = {
  standard: {
    fontFamily: fontFamilies.story,
    boldFontFamily: fontFamilies.storyBold,
    wordGap: 7,
    sizes: {
      s: { fontSize: 18, lineHeight: 30 },
      m: { fontSize: 21, lineHeight: 34 },
      l: { fontSize: 25, lineHeight: 40 },
      xl: { fontSize: 30, lineHeight: 48 }
    }
  },
  dyslexic: {
    fontFamily: fontFamilies.dyslexic,
    boldFontFamily: fontFamilies.dyslexicBold,
    wordGap: 10,
    sizes: {
      s: { fontSize: 17, lineHeight: 32 },
      m: { fontSize: 20, lineHeight: 38 },
      l: { fontSize: 24, lineHeight: 44 },
      xl: { fontSize: 28, lineHeight: 52 }
    }
  }
}

const dyslexicChoice = { fontFamily: fontFamilies.dyslexicBold, fontSize: 17, lineHeight: 26 }

/** Returns the story text metrics for a profile's `font` and `textSize`. */
export const getReaderTypography = (font, textSize) => {
  const { sizes, ...metrics } = readerFonts[font]
  return { ...metrics, ...sizes[textSize] }
}

/** Returns the text style of choices and quiz answers for a profile's `font`. */
export const getChoiceTypography = font => font === 'dyslexic' ? dyslexicChoice : typography.choice
