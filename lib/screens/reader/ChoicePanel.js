import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Hero } from '../../components/Hero'
import { layout, spacing } from '../../constants/layout'
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard'
import { ChoiceButton } from './ChoiceButton'
import { PromptBanner } from './PromptBanner'

/** The choices of `node`. On a decided node only the chosen one is enabled; it leads to the next node. */
export const ChoicePanel = ({ story, node, avatar, storyStyle, selectedChoiceId, isPending, onChoose }) => {
  const { t } = useTranslation()
  const isCompact = useWindowDimensions().width < layout.compactWidth
  const isGuarded = useDoubleTapGuard()
  const isDecided = node.chosenChoiceId !== null
  const promptKey = isDecided ? 'reader.decidedPrompt' : 'reader.choicePrompt'

  return (
    <View style={styles.panel}>
      <PromptBanner text={t(isPending ? 'reader.pendingPrompt' : promptKey)} color={storyStyle.accent}>
        <Hero theme={story.theme} avatar={avatar} width={isCompact ? 80 : 104} />
      </PromptBanner>
      {node.choices.map((choice, index) => (
        <ChoiceButton
          key={choice.id}
          choice={choice}
          index={index}
          language={story.language}
          storyStyle={storyStyle}
          isCompact={isCompact}
          isSelected={choice.id === selectedChoiceId}
          isPending={isPending}
          isAvailable={!isPending && (!isDecided || choice.id === selectedChoiceId)}
          isGuarded={isGuarded}
          onPress={() => onChoose(choice.id)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingHorizontal: layout.screenPadding, paddingVertical: spacing.xs }
})
