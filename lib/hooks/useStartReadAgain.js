import { CommonActions, useNavigation } from '@react-navigation/native'
import { useRef } from 'react'
import { isPaymentRequiredError, useReadAgain } from '../api'
import { useErrorMessage } from './useErrorMessage'

const STORY_ROUTES = ['StoryEnd', 'StoryPath']

/** Creates the Read again copy of `story` and opens it in place of the finished story's screens. */
export const useStartReadAgain = story => {
  const navigation = useNavigation()
  const getErrorMessage = useErrorMessage()
  const { mutate, isPending, error } = useReadAgain()
  // `isPending` would let through two taps that arrive before the next render.
  const isInFlightRef = useRef(false)

  const openReader = copy => navigation.dispatch(state => {
    const routes = [
      ...state.routes.filter(route => !STORY_ROUTES.includes(route.name)),
      { name: 'Reader', params: { profileId: copy.profileId, storyId: copy.id } }
    ]
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 })
  })

  const startReadAgain = () => {
    if (isInFlightRef.current) return
    isInFlightRef.current = true
    mutate(story.id, {
      onSuccess: openReader,
      onError: error => {
        isInFlightRef.current = false
        if (isPaymentRequiredError(error)) navigation.navigate('Paywall')
      }
    })
  }

  const errorMessage = error && !isPaymentRequiredError(error) ? getErrorMessage(error) : null
  return { startReadAgain, isPending, errorMessage }
}
