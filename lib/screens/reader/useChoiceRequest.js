import { useNavigation } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { isOfflineError, isPaymentRequiredError, useGenerateNode } from '../../api'

/**
 * Requests the node that follows a choice on `node`.
 * `status` is 'idle', 'pending', 'offline' or 'failed', and belongs to that node only.
 */
export const useChoiceRequest = (story, node, goToNode) => {
  const navigation = useNavigation()
  const { mutateAsync: generateNode } = useGenerateNode()
  const [request, setRequest] = useState(null)
  // State would let through two taps that arrive before the next render.
  const isInFlightRef = useRef(false)

  const choose = async choiceId => {
    if (isInFlightRef.current) return
    isInFlightRef.current = true
    const setStatus = status => setRequest({ nodeId: node.id, choiceId, status })
    setStatus('pending')
    try {
      await generateNode({ storyId: story.id, index: node.index + 1, choiceId })
      setRequest(null)
      goToNode(node.index + 1)
    } catch (error) {
      if (!isPaymentRequiredError(error)) return setStatus(isOfflineError(error) ? 'offline' : 'failed')
      setRequest(null)
      if (navigation.isFocused()) navigation.navigate('Paywall')
    } finally {
      isInFlightRef.current = false
    }
  }

  const { status, choiceId } = request?.nodeId === node.id ? request : { status: 'idle', choiceId: null }
  return { status, choiceId, choose, retry: () => choose(choiceId), dismiss: () => setRequest(null) }
}
