import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { colors } from '../../constants/colors'

export const CURVE_RADIUS = 40

/**
 * Draws a step's part of the road (`path`) and the dotted lines to its unchosen branches. Both are
 * SVG path data for a step whose node is on the left; `isMirrored` flips them.
 */
export const Road = ({ width, height, path, branchPath, isMirrored }) => width > 0 && height > 0 && (
  <View aria-hidden style={[styles.layer, isMirrored && styles.mirrored]}>
    <Svg width={width} height={height + 1} fill='none'>
      {branchPath && <Path d={branchPath} stroke={colors.outline} strokeWidth={2.5} strokeDasharray='1 6' strokeLinecap='round' />}
      <Path d={path} stroke={colors.surface} strokeWidth={22} />
      <Path d={path} stroke={colors.primary} strokeWidth={14} />
      <Path d={path} stroke={colors.surface} strokeWidth={3} strokeDasharray='2 9' strokeLinecap='round' />
    </Svg>
  </View>
)

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] }
})
