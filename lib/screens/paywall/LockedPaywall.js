import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { ScreenHeader } from '../../components/ScreenHeader'
import { SpokenHeading } from '../../components/SpokenHeading'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { spacing } from '../../constants/layout'
import { PaywallFrame } from './PaywallFrame'
import { LockedPlanCard } from './PlanCard'
import { useHasSavedStories } from './useHasSavedStories'

/** What a child sees: no price, link or purchase. */
export function LockedPaywall ({ onAskAdult, onClose }) {
  const { t } = useTranslation()
  const title = t('paywall.title.locked')
  const message = t(useHasSavedStories() ? 'paywall.lockedMessage.savedStories' : 'paywall.lockedMessage.noStories')

  return (
    <PaywallFrame
      sceneHeight={420}
      header={<ScreenHeader onBack={onClose} />}
      footer={
        <ActionBar speakerText={t('common.askGrownUp')}>
          <Button icon='lock' title={t('common.askGrownUp')} onPress={onAskAdult} />
        </ActionBar>
      }
    >
      <SpokenHeading isCentered text={title} spokenText={`${title}\n${message}`} />
      <Text variant='story' align='center' color={colors.textSecondary} style={styles.message}>{message}</Text>
      <LockedPlanCard plan='family' />
      <LockedPlanCard plan='individual' />
    </PaywallFrame>
  )
}

const styles = StyleSheet.create({
  message: { marginTop: -spacing.xs, marginBottom: spacing.xs }
})
