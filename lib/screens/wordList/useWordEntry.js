import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAddWords } from '../../api'
import { useErrorMessage } from '../../hooks/useErrorMessage'
import { findWordError, groupRejections, splitWordInput } from './wordInput'

const NO_RESULT = { addedCount: 0, errors: [] }

/** State of the field that adds one word or a pasted list. Refused words stay in `text` and are named in `errors`. */
export const useWordEntry = (profileId) => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const addWords = useAddWords(profileId)
  const [text, setText] = useState('')
  const [result, setResult] = useState(NO_RESULT)
  const words = splitWordInput(text)

  const describeRejections = ({ code, words: refusedWords }) => words.length === 1
    ? getErrorMessage(code)
    : t('wordList.refused', { words: refusedWords.join(', '), reason: getErrorMessage(code) })

  const submit = async () => {
    if (addWords.isPending) return
    if (words.length === 0) return setResult({ addedCount: 0, errors: [t('wordList.emptyInput')] })
    const malformed = words.map((word) => ({ word, code: findWordError(word) })).filter(({ code }) => code)
    const validWords = words.filter((word) => !findWordError(word))
    try {
      const { items, rejected } = validWords.length > 0 ? await addWords.mutateAsync(validWords) : { items: [], rejected: [] }
      const rejections = [...malformed, ...rejected]
      // Entries typed while the request was in flight stay in the field too.
      const isAdded = (word) => words.includes(word) && !rejections.some((rejection) => rejection.word === word)
      setText((currentText) => splitWordInput(currentText).filter((word) => !isAdded(word)).join(', '))
      setResult({ addedCount: items.length, errors: groupRejections(rejections).map(describeRejections) })
    } catch (error) {
      setResult({ addedCount: 0, errors: [getErrorMessage(error)] })
    }
  }

  const changeText = (nextText) => {
    setText(nextText)
    setResult(NO_RESULT)
  }

  return { text, words, ...result, isPending: addWords.isPending, changeText, submit }
}
