import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { NoticeCard } from '../../components/NoticeCard'

/** Says why no profile can generate stories, and opens the Paywall. `status` is that of the entitlement. */
export const LapsedPlanCard = ({ status }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isPastDue = status === 'past_due'

  return (
    <NoticeCard
      title={t(isPastDue ? 'paywall.title.pastDue' : 'paywall.title.expired')}
      message={t('account.unentitledMessage', { context: status })}
      actionLabel={t(isPastDue ? 'paywall.action.updatePayment' : 'account.seePlans')}
      onAction={() => navigation.navigate('Paywall')}
    />
  )
}
