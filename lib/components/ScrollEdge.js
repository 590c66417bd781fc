import { StyleSheet, View } from 'react-native'
import { colors } from '../constants/colors'

/** A shadow along the bottom of its parent, which shows that content continues under the footer. */
export const ScrollEdge = () => (
  <View style={styles.clip}>
    <View style={styles.edge} />
  </View>
)

const styles = StyleSheet.create({
  clip: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 20, overflow: 'hidden', pointerEvents: 'none' },
  edge: { height: 20, marginTop: 20, marginHorizontal: -20, boxShadow: `0 -2px 12px ${colors.shadow}` }
})
