import { useEffect, useImperativeHandle, useRef, useState } from 'react'
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native'
import { ScrollEdge } from './ScrollEdge'

/** A screen's ScrollView. It centers the focused input when the keyboard opens. */
export const ContentScrollView = ({ ref, hasFooter, onLayout, onContentSizeChange, ...props }) => {
  const scrollViewRef = useRef(null)
  const [viewportHeight, setViewportHeight] = useState(0)
  const [contentHeight, setContentHeight] = useState(0)
  useImperativeHandle(ref, () => scrollViewRef.current, [])

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => centerFocusedInput(scrollViewRef.current, viewportHeight))
    // On Android the viewport shrinks only after the event.
    if (Keyboard.isVisible()) centerFocusedInput(scrollViewRef.current, viewportHeight)
    return () => subscription.remove()
  }, [viewportHeight])

  const handleLayout = event => {
    setViewportHeight(event.nativeEvent.layout.height)
    onLayout?.(event)
  }

  const handleContentSizeChange = (width, height) => {
    setContentHeight(height)
    onContentSizeChange?.(width, height)
  }

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps='handled'
        alwaysBounceVertical={false}
        onLayout={handleLayout}
        onContentSizeChange={handleContentSizeChange}
        {...props}
      />
      {hasFooter && contentHeight > viewportHeight + 1 && <ScrollEdge />}
    </View>
  )
}

// `measureLayout` reports nothing for an input outside `scrollView`, such as one in a sheet.
const centerFocusedInput = (scrollView, viewportHeight) => {
  TextInput.State.currentlyFocusedInput()?.measureLayout(scrollView.getInnerViewRef(), (left, top, width, height) => {
    scrollView.scrollTo({ y: Math.max(0, top + (height - viewportHeight) / 2) })
  })
}

const styles = StyleSheet.create({
  container: { flex: 1 }
})
