import { StyleSheet, View } from 'react-native'
import { Hero } from '../../components/Hero'
import { Sprite } from '../../components/Sprite'
import { spacing } from '../../constants/layout'
import { MARKER_SIZE, NodeMarker } from './NodeMarker'
import { CURVE_RADIUS, Road } from './Road'

const HEIGHT = 96
const NODE_X = MARKER_SIZE / 2
const NODE_Y = HEIGHT / 2

/** The last node, where the hero stands: the ending with its trophy, or the node that is still undecided. */
export const FinalStep = ({ node, theme, avatar, width, accent, isMirrored, onPress }) => (
  <View style={[styles.step, isMirrored && styles.mirrored]}>
    {node.index > 0 && (
      <Road
        width={width}
        height={HEIGHT}
        isMirrored={isMirrored}
        path={`M${NODE_X} ${HEIGHT + 1} V${NODE_Y + CURVE_RADIUS} Q${NODE_X} ${NODE_Y} ${NODE_X + CURVE_RADIUS} ${NODE_Y} H${width / 2 - NODE_X}`}
      />
    )}
    <View style={styles.approach} />
    <NodeMarker isFinal node={node} accent={accent} onPress={onPress} />
    <View style={[styles.figures, isMirrored && styles.mirrored]}>
      {node.isEnding && <Sprite name='trophy' size={64} />}
      <Hero theme={theme} avatar={avatar} width={70} />
    </View>
  </View>
)

const styles = StyleSheet.create({
  step: { height: HEIGHT, flexDirection: 'row', alignItems: 'center' },
  mirrored: { flexDirection: 'row-reverse' },
  approach: { flex: 1 },
  figures: { width: '50%', flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xxs }
})
