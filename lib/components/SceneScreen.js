import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors } from '../constants/colors'
import { contentColumn, layout, radii, shadow, spacing } from '../constants/layout'
import { ContentScrollView } from './ContentScrollView'

const REFERENCE_WINDOW_HEIGHT = 844
const MIN_SCENE_HEIGHT = 180
// The hero must fit between the header and the sheet. On a phone it grows with the window's width.
const HERO_HEIGHT_RATIO = 0.42
const MAX_HERO_HEIGHT = 180
const SCENE_GROWTH_RATIO = 0.85
const SHEET_OVERLAP = 28

/**
 * A screen with a full-width picture under the status bar and a rounded sheet for the content.
 *
 * @param {({ height: number }) => React.ReactNode} props.scene
 * @param {number} props.sceneHeight Visible height of the picture in a window 844 points high.
 */
export const SceneScreen = ({
  scene, sceneHeight = 310, header, footer, children,
  statusBarStyle = 'dark', backgroundColor = colors.background, contentStyle
}) => {
  const insets = useSafeAreaInsets()
  const { width: windowWidth, height: windowHeight } = useWindowDimensions()
  const [isSceneHidden, setIsSceneHidden] = useState(false)
  const topInset = Math.max(insets.top, spacing.sm)
  const headerBottom = topInset + (header ? layout.headerHeight : 0)
  const heroHeight = Math.min(Math.round(windowWidth * HERO_HEIGHT_RATIO), MAX_HERO_HEIGHT)
  const visibleHeight = Math.max(calculateSceneHeight(sceneHeight, windowHeight), headerBottom + heroHeight)

  return (
    <KeyboardAvoidingView behavior='padding' style={[styles.screen, { backgroundColor }]}>
      <StatusBar style={isSceneHidden ? 'dark' : statusBarStyle} />
      <View style={[styles.header, { paddingTop: topInset }, isSceneHidden && { backgroundColor, ...shadow }]}>{header}</View>
      <ContentScrollView
        hasFooter={Boolean(footer)}
        bounces={false}
        scrollEventThrottle={16}
        onScroll={event => setIsSceneHidden(event.nativeEvent.contentOffset.y > visibleHeight - headerBottom)}
        contentContainerStyle={styles.scrollContent}
      >
        {scene({ height: visibleHeight + SHEET_OVERLAP })}
        <View style={[styles.sheet, { backgroundColor, paddingBottom: footer ? 0 : insets.bottom }]}>
          <View style={[styles.column, contentStyle]}>{children}</View>
        </View>
      </ContentScrollView>
      {footer}
    </KeyboardAvoidingView>
  )
}

// The picture absorbs most of the difference between windows, so that the content keeps its height.
const calculateSceneHeight = (sceneHeight, windowHeight) =>
  Math.round(Math.max(MIN_SCENE_HEIGHT, sceneHeight + (windowHeight - REFERENCE_WINDOW_HEIGHT) * SCENE_GROWTH_RATIO))

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  scrollContent: { flexGrow: 1 },
  sheet: { flexGrow: 1, marginTop: -SHEET_OVERLAP, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  column: {
    ...contentColumn,
    flexGrow: 1,
    paddingHorizontal: layout.screenPadding,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm
  }
})
