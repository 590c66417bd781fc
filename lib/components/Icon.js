import { FontAwesome6 } from '@react-native-vector-icons/fontawesome6'
import { colors } from '../constants/colors'

/** A decorative Font Awesome 6 solid icon. */
export const Icon = ({ name, size = 18, color = colors.textPrimary, style }) => (
  <FontAwesome6 aria-hidden iconStyle='solid' name={name} size={size} color={color} style={style} />
)
