import { Image } from 'react-native'
import { sprites } from '../constants/sprites'

/** A decorative square image from `sprites`. It stays sharp up to a `size` of 160. */
export const Sprite = ({ name, size, style }) => (
  <Image
    aria-hidden
    testID={`sprite-${name}`}
    source={sprites[name]}
    fadeDuration={0}
    style={[{ width: size, height: size }, style]}
  />
)
