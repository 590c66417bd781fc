import { useState } from 'react'

/** Returns the height of a view, 0 until it is laid out, and the `onLayout` handler that measures it. */
export const useHeight = () => {
  const [height, setHeight] = useState(0)
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)]
}
