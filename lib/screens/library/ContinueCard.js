import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { ProgressRing } from '../../components/ProgressRing'
import { Scene } from '../../components/Scene'
import { SpeakerButton } from '../../components/SpeakerButton'
import { Text } from '../../components/Text'
import { layout, spacing } from '../../constants/layout'
import { themes } from '../../constants/themes'
import { useTileWidth } from '../../hooks/useTileWidth'

const SCENE_ASPECT_RATIO = 350 / 190
const MAX_SCENE_HEIGHT_RATIO = 0.25
const RING_SIZE = 54

/** The unfinished story that was read last, with the scene of its current node. */
export const ContinueCard = ({ story, avatar, onPress }) => {
  const { t } = useTranslation()
  const sceneHeight = Math.min(useTileWidth(1, 0) / SCENE_ASPECT_RATIO, useWindowDimensions().height * MAX_SCENE_HEIGHT_RATIO)
  const { accent } = themes[story.theme]
  const position = { current: story.currentNodeIndex + 1, total: story.lengthNodes }
  const hasFailed = story.status === 'failed'

  return (
    <Card isPadded={false}>
      <Pressable accessible={false} tabIndex={-1} onPress={onPress}>
        <Scene crop='card' theme={story.theme} avatar={avatar} spriteId={story.currentSpriteId} height={sceneHeight} />
      </Pressable>
      <View style={styles.body}>
        <ProgressRing isRaised value={position.current} total={position.total} color={accent} size={RING_SIZE} style={styles.ring} />
        <View style={styles.titleRow}>
          <SpeakerButton text={story.title} language={story.language} color={accent} style={styles.speaker} />
          <View style={styles.titles}>
            <Text variant='caption' color={accent} style={styles.caption}>
              {t('library.continueCaption', { theme: t(`themes.${story.theme}`), ...position })}
            </Text>
            <Text role='heading' variant='heading'>{story.title}</Text>
          </View>
        </View>
        <Button
          variant='dark'
          size='medium'
          icon={hasFailed ? 'rotate-right' : 'play'}
          title={t(hasFailed ? 'common.tryAgain' : 'common.continue')}
          onPress={onPress}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  body: { gap: 10, padding: layout.cardPadding, paddingTop: spacing.sm },
  ring: { position: 'absolute', top: -RING_SIZE / 2, right: layout.cardPadding },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  speaker: { marginLeft: -10 },
  titles: { flex: 1 },
  caption: { marginRight: RING_SIZE }
})
