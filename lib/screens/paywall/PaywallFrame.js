import { StyleSheet } from 'react-native'
import { Scene } from '../../components/Scene'
import { SceneScreen } from '../../components/SceneScreen'
import { spacing } from '../../constants/layout'

const renderScene = ({ height }) => <Scene theme='ocean' avatar='tiger-face' spriteId='turtle' hasStaticSprites={false} height={height} />

export function PaywallFrame (props) {
  return <SceneScreen scene={renderScene} contentStyle={styles.content} {...props} />
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.lg }
})
