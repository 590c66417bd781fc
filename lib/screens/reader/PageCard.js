import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ReportStoryButton } from '../../components/ReportStoryButton'
import { SpeakerButton } from '../../components/SpeakerButton'
import { Text } from '../../components/Text'
import { layout, radii, shadow, spacing } from '../../constants/layout'
import { useAnnouncement } from '../../hooks/useAnnouncement'

/** The card that holds the title, the flag button, the text and, in passage mode, the progress within the node. */
export const PageCard = ({ story, nodeIndex, storyStyle, passageIndex, passageCount, children }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { accent, container } = storyStyle
  useAnnouncement(t('reader.pagePosition', { current: nodeIndex + 1, total: story.lengthNodes }))

  return (
    <View style={[styles.card, { backgroundColor: storyStyle.page }]}>
      <View style={styles.titleRow}>
        <SpeakerButton text={story.title} language={story.language} color={accent} style={styles.speaker} />
        <Text variant='label' role='heading' color={accent} style={styles.title}>{story.title}</Text>
        <ReportStoryButton
          story={story}
          style={styles.flag}
          onReported={() => navigation.popTo('Library', { profileId: story.profileId })}
        />
      </View>
      {children}
      {passageCount > 1 && (
        <View
          accessible
          role='progressbar'
          aria-label={t('reader.passagePosition', { current: passageIndex + 1, total: passageCount })}
          style={styles.passageBar}
        >
          {Array.from({ length: passageCount }, (_, index) => (
            <View key={index} style={[styles.segment, { backgroundColor: index <= passageIndex ? accent : container }]} />
          ))}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    ...shadow,
    borderRadius: radii.sheet,
    paddingHorizontal: layout.readerPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xxs },
  speaker: { marginLeft: -spacing.sm },
  title: { flex: 1 },
  flag: { marginRight: -spacing.md },
  passageBar: { flexDirection: 'row', gap: spacing.xxs, marginTop: spacing.lg },
  segment: { flex: 1, height: 6, borderRadius: radii.pill }
})
