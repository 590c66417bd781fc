import { useCallback, useEffect, useRef, useState } from 'react'
import { useCreateStory, useGenerateNode } from '../../api'

/**
 * Creates a story, unless `storyId` names one, and generates its first node. It starts on mount and finishes
 * even after unmount. `retry` reuses a story that was already created.
 */
export const useFirstNode = ({ profileId, theme, lengthNodes, storyId }) => {
  const { mutateAsync: createStory } = useCreateStory(profileId)
  const { mutateAsync: generateNode } = useGenerateNode()
  const [result, setResult] = useState({})
  const storyIdRef = useRef(storyId)
  const hasStartedRef = useRef(false)

  const generateFirstNode = useCallback(async () => {
    storyIdRef.current ??= (await createStory({ theme, lengthNodes })).id
    return generateNode({ storyId: storyIdRef.current, index: 0 })
  }, [createStory, generateNode, theme, lengthNodes])

  const startGeneration = useCallback(
    () => generateFirstNode().then(story => setResult({ story }), error => setResult({ error })),
    [generateFirstNode]
  )

  useEffect(() => {
    if (hasStartedRef.current) return
    hasStartedRef.current = true
    startGeneration()
  }, [startGeneration])

  const retry = () => {
    setResult({})
    startGeneration()
  }

  return { story: result.story, error: result.error, retry }
}
