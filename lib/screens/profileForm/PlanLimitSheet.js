import { useTranslation } from 'react-i18next'
import { ConfirmationSheet } from '../../components/ConfirmationSheet'

export const PLAN_LIMIT_CODES = ['subscription_required', 'upgrade_required', 'profile_limit_reached']

/** Explains why no profile can be added. `code` is one of `PLAN_LIMIT_CODES`. */
export const PlanLimitSheet = ({ code, onUpgrade, onClose }) => {
  const { t } = useTranslation()
  const isLargestPlan = code === 'profile_limit_reached'

  return (
    <ConfirmationSheet
      isVisible
      onClose={onClose}
      sprite={isLargestPlan ? 'books' : 'glowing-star'}
      title={t(`planLimit.${code}.title`)}
      message={t(`planLimit.${code}.message`)}
      confirmLabel={isLargestPlan ? undefined : t(`planLimit.${code}.action`)}
      onConfirm={onUpgrade}
      cancelLabel={t(isLargestPlan ? 'common.ok' : 'common.cancel')}
    />
  )
}
