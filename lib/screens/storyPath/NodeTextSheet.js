import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { BottomSheet } from '../../components/BottomSheet'
import { IconButton } from '../../components/IconButton'
import { SpeakerButton } from '../../components/SpeakerButton'
import { Text } from '../../components/Text'
import { spacing } from '../../constants/layout'
import { maxFontScales } from '../../constants/typography'
import { groupWords, joinWords, splitWords } from '../../tts/splitWords'

/** Shows the text of a node. It is open while `node` is not null. */
export const NodeTextSheet = ({ node, language, storyStyle, onClose }) => (
  <BottomSheet isVisible={node !== null} backgroundColor={storyStyle.surface} onClose={onClose}>
    {node && <NodeText node={node} language={language} storyStyle={storyStyle} onClose={onClose} />}
  </BottomSheet>
)

const NodeText = ({ node, language, storyStyle, onClose }) => {
  const { t } = useTranslation()
  const title = t('storyPath.page', { number: node.index + 1 })
  const paragraphs = groupWords(splitWords(node.text), 'paragraphIndex').map(joinWords)

  return (
    <>
      <View style={styles.titleRow}>
        <SpeakerButton text={node.text} label={title} language={language} color={storyStyle.accent} style={styles.speaker} />
        <Text variant='title' role='heading' color={storyStyle.accent} style={styles.title}>{title}</Text>
        <IconButton icon='xmark' variant='filled' label={t('common.done')} onPress={onClose} />
      </View>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} accessibilityLanguage={language} maxFontSizeMultiplier={maxFontScales.readerText} style={[storyStyle.text, styles.paragraph]}>{paragraph}</Text>
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  speaker: { marginLeft: -spacing.sm },
  title: { flex: 1 },
  paragraph: { marginTop: spacing.sm }
})
