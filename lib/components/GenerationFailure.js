import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { themes } from '../constants/themes'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { EmptyState } from './EmptyState'
import { Hero } from './Hero'
import { Illustration } from './Illustration'
import { StandingSprite } from './StandingSprite'

/** Tells the reader that a node or quiz could not be generated. RetryActions is its footer. */
export const GenerationFailure = ({ theme, avatar, title, message, sprite = 'construction' }) => {
  const { t } = useTranslation()
  const heading = title ?? t('errors.generation_failed')
  useAnnouncement(heading)

  const illustration = (
    <Illustration tint={themes[theme].container} size={265}>
      <View style={styles.figures}>
        <Hero theme={theme} avatar={avatar} width={164} />
        <StandingSprite name={sprite} size={102} style={styles.sprite} />
      </View>
    </Illustration>
  )

  return <EmptyState isSpoken illustration={illustration} title={heading} message={message ?? t('common.generationFailedMessage')} />
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'flex-end', marginLeft: 16, marginTop: 10 },
  sprite: { marginLeft: -12, marginBottom: 8 }
})
