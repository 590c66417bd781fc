import { useNavigation } from '@react-navigation/native'
import { startTransition, useCallback, useRef, useState } from 'react'
import { isOfflineError, isPaymentRequiredError, useGenerateNode } from '../../api'

const NO_REQUEST = { status: 'idle', choiceId: null, isFailureVisible: false }

/**
 * Requests the node that follows a choice on `node`. `status` is 'idle', 'pending' or 'offline', and belongs
 * to that node only. `isFailureVisible` holds from a failed generation until it is dismissed or a retry ends.
 */
export const useChoiceRequest = (storyId, { index: nodeIndex }, goToNode) => {
  const navigation = useNavigation()
  const { mutateAsync: generateNode } = useGenerateNode()
  const [request, setRequest] = useState(NO_REQUEST)
  // State would let through two taps that arrive before the next render.
  const isInFlightRef = useRef(false)

  const choose = useCallback(async choiceId => {
    if (isInFlightRef.current) return
    isInFlightRef.current = true
    // As a transition, the pending state renders after the request is sent instead of delaying it.
    startTransition(() => setRequest(current => ({ ...current, nodeIndex, choiceId, status: 'pending' })))
    try {
      await generateNode({ storyId, index: nodeIndex + 1, choiceId })
      setRequest(NO_REQUEST)
      goToNode(nodeIndex + 1)
    } catch (error) {
      if (isPaymentRequiredError(error)) {
        setRequest(NO_REQUEST)
        if (navigation.isFocused()) navigation.navigate('Paywall')
      } else {
        const isOffline = isOfflineError(error)
        setRequest({ nodeIndex, choiceId, status: isOffline ? 'offline' : 'idle', isFailureVisible: !isOffline })
      }
    } finally {
      isInFlightRef.current = false
    }
  }, [generateNode, goToNode, navigation, storyId, nodeIndex])

  const { status, choiceId, isFailureVisible } = request.nodeIndex === nodeIndex ? request : NO_REQUEST
  const retry = useCallback(() => choose(choiceId), [choose, choiceId])
  const dismissFailure = () => setRequest(status === 'pending' ? { ...request, isFailureVisible: false } : NO_REQUEST)

  return { status, choiceId, isFailureVisible, choose, retry, dismissFailure }
}
