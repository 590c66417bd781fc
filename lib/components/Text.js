import { Text as NativeText } from 'react-native'
import { colors } from '../constants/colors'
import { maxFontScales, typography } from '../constants/typography'

/** Text in one of the `typography` variants. It follows the system font scale up to the variant's limit. */
export const Text = ({ variant = 'body', color = colors.textPrimary, align, style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={maxFontScales[variant] ?? maxFontScales.body}
    style={[typography[variant], { color, textAlign: align }, style]}
    {...props}
  />
)
