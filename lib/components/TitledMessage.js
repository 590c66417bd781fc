import { colors } from '../constants/colors'
import { SpokenHeading } from './SpokenHeading'
import { Text } from './Text'

/** A centered title and message. If `isSpoken`, they address a child: one speaker reads both, and the message uses the story font. */
export const TitledMessage = ({ title, message, titleVariant = 'title', isSpoken }) => (
  <>
    {isSpoken
      ? <SpokenHeading isCentered text={title} spokenText={[title, message].filter(Boolean).join('\n')} variant={titleVariant} />
      : <Text role='heading' variant={titleVariant} align='center'>{title}</Text>}
    {message && <Text variant={isSpoken ? 'story' : 'body'} color={colors.textSecondary} align='center'>{message}</Text>}
  </>
)
