import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { ProgressDots } from '../../components/ProgressDots'
import { StoryHeader } from '../../components/StoryHeader'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { StillReadingButton } from './StillReadingButton'

/** Shows the position in the story, and announces each page turn to a screen reader. */
export const ReaderHeader = memo(function ReaderHeader ({ profile, nodeIndex, nodeCount, color, isIdle, onConfirmReading }) {
  const { t } = useTranslation()
  useAnnouncement(t('reader.pagePosition', { current: nodeIndex + 1, total: nodeCount }))

  return (
    <StoryHeader profile={profile}>
      {isIdle ? <StillReadingButton onPress={onConfirmReading} /> : <ProgressDots count={nodeCount} index={nodeIndex} color={color} />}
    </StoryHeader>
  )
})
