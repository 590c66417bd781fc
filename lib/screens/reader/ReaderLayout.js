import { StatusBar } from 'expo-status-bar'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { ContentScrollView } from '../../components/ContentScrollView'
import { Scene } from '../../components/Scene'
import { colors } from '../../constants/colors'
import { contentColumn, radii, spacing } from '../../constants/layout'
import { themes } from '../../constants/themes'

const MemoizedScene = memo(Scene)

/** The scene with the page below it, under a header that turns solid once the scene has scrolled away. */
export const ReaderLayout = ({ theme, avatar, spriteId, storyStyle, geometry, scroll, header, footer, onActivity, children }) => {
  const { contentRef, scrollViewProps, isPastScene } = scroll
  const backgroundStyle = { backgroundColor: storyStyle.background }

  const handleTouchCapture = () => {
    onActivity()
    return false
  }

  return (
    <View style={[styles.fill, backgroundStyle]}>
      <StatusBar style={isPastScene ? 'dark' : themes[theme].statusBarStyle} />
      <View style={[styles.header, { paddingTop: geometry.topInset }, isPastScene && [styles.solidHeader, backgroundStyle]]}>
        {header}
      </View>
      <View style={styles.fill} onStartShouldSetResponderCapture={handleTouchCapture}>
        <ContentScrollView hasFooter testID='reader-scroll' bounces={false} contentContainerStyle={styles.grow} {...scrollViewProps}>
          <View ref={contentRef} collapsable={false} style={styles.grow}>
            <MemoizedScene theme={theme} avatar={avatar} spriteId={spriteId} height={geometry.cardTop + radii.card} />
            <View style={styles.page}>{children}</View>
          </View>
        </ContentScrollView>
        {footer}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    borderBottomWidth: 1,
    borderColor: colors.transparent,
    pointerEvents: 'box-none'
  },
  solidHeader: { borderColor: colors.divider, pointerEvents: 'auto' },
  page: { ...contentColumn, flexGrow: 1, marginTop: -radii.card, paddingBottom: spacing.sm }
})
