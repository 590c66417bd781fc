import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ReportStoryButton } from '../../components/ReportStoryButton'
import { SpeakerButton } from '../../components/SpeakerButton'
import { Text } from '../../components/Text'
import { layout, radii, shadow, spacing } from '../../constants/layout'

/** The card that holds the title, the text and, in passage mode, the progress within the node. */
export const PageCard = ({ story, storyStyle, passageIndex, passageCount, children }) => (
  <View style={[styles.card, { backgroundColor: storyStyle.page }]}>
    <TitleRow story={story} color={storyStyle.accent} />
    {children}
    {passageCount > 1 && <PassageBar index={passageIndex} count={passageCount} color={storyStyle.accent} />}
  </View>
)

const TitleRow = memo(function TitleRow ({ story, color }) {
  const navigation = useNavigation()
  return (
    <View style={styles.titleRow}>
      <SpeakerButton text={story.title} language={story.language} color={color} style={styles.speaker} />
      <Text variant='label' role='heading' accessibilityLanguage={story.language} color={color} style={styles.title}>{story.title}</Text>
      <ReportStoryButton story={story} style={styles.flag} onReported={() => navigation.popTo('Library', { profileId: story.profileId })} />
    </View>
  )
})

const PassageBar = ({ index, count, color }) => {
  const { t } = useTranslation()
  return (
    <View accessible role='progressbar' aria-label={t('reader.passagePosition', { current: index + 1, total: count })} style={styles.passageBar}>
      {Array.from({ length: count }, (_, segmentIndex) => (
        <View key={segmentIndex} style={[styles.segment, { backgroundColor: color }, segmentIndex > index && styles.upcomingSegment]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    ...shadow,
    flexGrow: 1,
    borderRadius: radii.sheet,
    paddingHorizontal: layout.readerPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xxs },
  speaker: { marginLeft: -spacing.sm },
  title: { flex: 1 },
  flag: { marginRight: -spacing.md },
  passageBar: { flexDirection: 'row', gap: spacing.xxs, marginTop: 'auto', paddingTop: spacing.lg },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
  upcomingSegment: { opacity: 0.2 }
})
