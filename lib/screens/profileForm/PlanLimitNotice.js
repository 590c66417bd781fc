import { useTranslation } from 'react-i18next'
import { Confirmation } from '../../components/Confirmation'

export const PLAN_LIMIT_CODES = ['subscription_required', 'upgrade_required', 'profile_limit_reached']

/** Explains why no profile can be added. `code` is one of `PLAN_LIMIT_CODES`. */
export const PlanLimitNotice = ({ code, onUpgrade, onCancel }) => {
  const { t } = useTranslation()
  const isLargestPlan = code === 'profile_limit_reached'

  return (
    <Confirmation
      sprite={isLargestPlan ? 'books' : 'glowing-star'}
      title={t(`planLimit.${code}.title`)}
      message={t(`planLimit.${code}.message`)}
      confirmLabel={isLargestPlan ? undefined : t(`planLimit.${code}.action`)}
      onConfirm={onUpgrade}
      cancelLabel={t(isLargestPlan ? 'common.ok' : 'common.cancel')}
      onCancel={onCancel}
    />
  )
}
