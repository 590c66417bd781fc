import { useNavigation } from '@react-navigation/native'
import { useDeferredValue, useEffect, useState } from 'react'
import { useStoryWrites } from '../../api'

/**
 * Returns the node on screen, and saves the position on opening, on each page turn and on closing.
 * The cached position shows at once but is not saved while `isFetching`: the response may carry a
 * later position from another device. A completed story opens at its first node.
 */
export const useStoryPosition = (story, isFetching) => {
  const { id: storyId, profileId } = story
  const navigation = useNavigation()
  const { savePosition } = useStoryWrites()
  const [nodeIndex, goToNode] = useState(story.status === 'completed' ? 0 : null)
  if (nodeIndex === null && !isFetching) goToNode(story.currentNodeIndex)

  // Deferred, so that a page turn is drawn before it is saved.
  const savedIndex = useDeferredValue(nodeIndex)
  useEffect(() => {
    if (savedIndex === null) return
    const saveNodeIndex = () => savePosition({ profileId, storyId, nodeIndex: savedIndex })
    saveNodeIndex()
    return navigation.addListener('beforeRemove', saveNodeIndex)
  }, [navigation, savePosition, profileId, storyId, savedIndex])

  return { node: story.nodes[nodeIndex ?? story.currentNodeIndex] ?? story.nodes.at(-1), goToNode }
}
