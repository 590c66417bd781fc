import { Text as NativeText } from 'react-native'
import { colors } from '../constants/colors'
import { typography } from '../constants/typography'

/** Text in one of the `typography` variants. It follows the system font scale. */
export const Text = ({ variant = 'body', color = colors.textPrimary, align, style, ...props }) => (
  <NativeText style={[typography[variant], { color, textAlign: align }, style]} {...props} />
)
