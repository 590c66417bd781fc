import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../constants/layout'
import { DecisionStep } from './DecisionStep'
import { FinalStep } from './FinalStep'

/**
 * The path from the first node at the bottom to the last at the top. Each step is laid out by its
 * labels and draws its own part of the road, so any number of nodes and any label length fit.
 */
export const StoryPathMap = ({ story, avatar, storyStyle, onNodePress }) => {
  const [width, setWidth] = useState(0)

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {story.nodes.map(node => {
        const stepProps = { node, width, accent: storyStyle.accent, isMirrored: node.index % 2 === 1, onPress: () => onNodePress(node) }
        return node.chosenChoiceId === null
          ? <FinalStep key={node.id} theme={story.theme} avatar={avatar} {...stepProps} />
          : <DecisionStep key={node.id} labelStyle={storyStyle.captionText} {...stepProps} />
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  // Reversed in layout only, so that a screen reader meets the nodes in story order.
  map: { flexDirection: 'column-reverse', marginVertical: 'auto', paddingBottom: spacing.sm }
})
