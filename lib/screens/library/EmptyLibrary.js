import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { EmptyState } from '../../components/EmptyState'
import { Illustration } from '../../components/Illustration'
import { ReadingAvatars } from '../../components/ReadingAvatars'
import { ScaledView } from '../../components/ScaledView'
import { StoryCover } from '../../components/StoryCover'
import { colors } from '../../constants/colors'
import { radii, shadow } from '../../constants/layout'

const CANVAS = { width: 350, height: 392 }
// The header, the text and the action bar.
const RESERVED_HEIGHT = 350
const MAX_SCALE = 1.3

export const EmptyLibrary = ({ avatar = 'panda' }) => {
  const { t } = useTranslation()
  const { width, height } = useWindowDimensions()
  const scale = Math.max(0.4, Math.min(width / 390, (height - RESERVED_HEIGHT) / (CANVAS.height + 50), MAX_SCALE))

  const illustration = (
    <ScaledView {...CANVAS} scale={scale}>
      <Illustration isResponsive={false} size={268} style={styles.reader}>
        <ReadingAvatars avatars={[avatar]} />
      </Illustration>
      <FramedCover theme='ocean' style={styles.leftCover} />
      <FramedCover theme='castle' style={styles.rightCover} />
      <FramedCover theme='space' style={styles.centerCover} />
    </ScaledView>
  )

  return <EmptyState isSpoken illustration={illustration} title={t('library.emptyTitle')} message={t('library.emptyMessage')} />
}

const FramedCover = ({ theme, style }) => (
  <View style={[styles.frame, style]}>
    <StoryCover theme={theme} width={118} height={148} />
  </View>
)

const styles = StyleSheet.create({
  reader: { position: 'absolute', bottom: 0 },
  frame: { position: 'absolute', padding: 4, borderRadius: radii.button, backgroundColor: colors.surface, ...shadow },
  leftCover: { left: 6, top: 36, transform: [{ rotate: '-13deg' }] },
  rightCover: { right: 6, top: 36, transform: [{ rotate: '13deg' }] },
  centerCover: { left: 112, top: 0 }
})
