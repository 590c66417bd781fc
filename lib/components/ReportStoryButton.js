import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStoryWrites } from '../api'
import { colors } from '../constants/colors'
import { ConfirmationSheet } from './ConfirmationSheet'
import { IconButton } from './IconButton'

/** The flag button. After a confirmation it hides `story` from the reader and lists it for the adult. */
export const ReportStoryButton = ({ story, onReported, style }) => {
  const { t } = useTranslation()
  const { reportStory } = useStoryWrites()
  const [isConfirming, setIsConfirming] = useState(false)

  const confirmReport = () => {
    setIsConfirming(false)
    reportStory({ profileId: story.profileId, storyId: story.id })
    onReported()
  }

  return (
    <>
      <IconButton
        icon='flag'
        label={t('reportStory.open')}
        variant='plain'
        color={colors.textSecondary}
        style={style}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        isSpoken
        sprite='closed-book'
        title={t('reportStory.title')}
        message={t('reportStory.message')}
        confirmLabel={t('reportStory.confirm')}
        cancelLabel={t('reportStory.cancel')}
        onConfirm={confirmReport}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
