import { useCallback, useState } from 'react'

/**
 * The state of the definition sheet. `openDefinition` takes the tapped word of the text. `sheetHeight` is 0 while the
 * sheet is closed; otherwise the page needs that much extra room to scroll the word above it.
 */
export const useDefinition = practiceWords => {
  const [word, setWord] = useState(null)
  const [height, setHeight] = useState(0)
  const closeDefinition = useCallback(() => setWord(null), [])

  return {
    practiceWord: practiceWords.find(({ id }) => id === word?.practiceWordId),
    selectedWordIndex: word?.index,
    sheetHeight: word ? height : 0,
    setSheetHeight: setHeight,
    openDefinition: setWord,
    closeDefinition
  }
}
