import { useTranslation } from 'react-i18next'
import { isOfflineError } from '../../api'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { FieldError } from '../../components/FieldError'
import { StatusBanner } from '../../components/StatusBanner'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { useErrorMessage } from '../../hooks/useErrorMessage'

const OUTCOME_SPRITES = {
  entitled: 'glowing-star',
  pending: 'hourglass-not-done',
  unconfirmed: 'hourglass-not-done',
  not_found: 'magnifying-glass-tilted-left'
}

function CheckoutStatus ({ outcome, error }) {
  const { t } = useTranslation()
  const message = useErrorMessage()(error)

  if (isOfflineError(error) || error?.code === 'store_unavailable') return <StatusBanner title={message} />
  if (error) return <FieldError isCentered message={message} />
  if (!OUTCOME_SPRITES[outcome]) return null
  return <StatusBanner sprite={OUTCOME_SPRITES[outcome]} title={t(`paywall.outcome.${outcome}.title`)} message={t(`paywall.outcome.${outcome}.message`)} />
}

function PrimaryAction ({ offer: { kind, isPurchasable, product, loadError, reload }, checkout }) {
  const { t } = useTranslation()

  if (!isPurchasable) {
    return <Button title={t(kind === 'pastDue' ? 'paywall.action.updatePayment' : 'paywall.action.manage')} onPress={() => checkout.manageSubscription()} />
  }
  if (loadError) return <Button icon='rotate-right' title={t('common.tryAgain')} onPress={reload} />
  if (!product) return <Button disabled title={t('paywall.action.subscribe')} />

  const terms = product.hasFreeTrial ? 'trial' : 'subscribe'
  return (
    <>
      <Button
        title={t(`paywall.action.${kind === 'upgrade' ? 'upgrade' : terms}`)}
        isLoading={checkout.isPurchasing}
        disabled={checkout.isRestoring}
        onPress={() => checkout.purchasePlan(product.plan)}
      />
      <Text variant='footnote' align='center' color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
        {t(`paywall.terms.${terms}`, { price: product.displayPrice })}
      </Text>
    </>
  )
}

/** The footer: the result of the latest store action, the primary button and the renewal terms. */
export function OfferActions ({ offer, checkout }) {
  return (
    <ActionBar>
      <CheckoutStatus outcome={checkout.outcome} error={checkout.error} />
      <PrimaryAction offer={offer} checkout={checkout} />
    </ActionBar>
  )
}
