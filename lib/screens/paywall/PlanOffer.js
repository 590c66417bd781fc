import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useProfiles } from '../../api'
import { Button } from '../../components/Button'
import { PillButton } from '../../components/PillButton'
import { ScreenHeader } from '../../components/ScreenHeader'
import { StatusBanner } from '../../components/StatusBanner'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { useErrorMessage } from '../../hooks/useErrorMessage'
import { BenefitList } from './BenefitList'
import { OfferActions } from './OfferActions'
import { AccountLinks, LegalLinks } from './OfferLinks'
import { PaywallFrame } from './PaywallFrame'
import { PlanList, PlanListSkeleton } from './PlanList'
import { useCheckout } from './useCheckout'
import { useOffer } from './useOffer'

function getTitleKey ({ kind, product }) {
  if (kind === 'subscribe' && product?.hasFreeTrial) return 'trial'
  return kind === 'otherStore' ? 'upgrade' : kind
}

function Plans ({ offer: { products, product, currentPlan, selectPlan, loadError }, disabled }) {
  const getErrorMessage = useErrorMessage()
  if (loadError) return <StatusBanner title={getErrorMessage(loadError)} />
  if (!products) return <PlanListSkeleton />
  return <PlanList products={products} selectedPlan={product?.plan} currentPlan={currentPlan} disabled={disabled} onSelect={selectPlan} />
}

/** The Paywall as an adult sees it. */
export function PlanOffer ({ isAfterSignIn, onClose }) {
  const { t } = useTranslation()
  const offer = useOffer()
  const checkout = useCheckout()
  const hasSavedStories = useProfiles().data?.some(({ storyCount }) => storyCount > 0)
  const isFirstOffer = offer.kind === 'subscribe'
  const restoreButton = <PillButton title={t('paywall.restore')} isLoading={checkout.isRestoring} onPress={() => checkout.restorePurchases()} />

  return (
    <PaywallFrame
      header={<ScreenHeader onClose={isAfterSignIn ? undefined : onClose} right={restoreButton} />}
      footer={<OfferActions offer={offer} checkout={checkout} />}
    >
      <Text role='heading' variant={isFirstOffer ? 'display' : 'title'} align='center'>{t(`paywall.title.${getTitleKey(offer)}`)}</Text>
      {!isFirstOffer && <Text align='center' color={colors.textSecondary}>{t(`paywall.notice.${offer.kind}`)}</Text>}
      {(isFirstOffer || !offer.isPurchasable) && <BenefitList />}
      {offer.isPurchasable && <Plans offer={offer} disabled={checkout.isBusy} />}
      {isAfterSignIn && hasSavedStories && <Button variant='secondary' size='medium' icon='book-open' title={t('paywall.savedStories')} onPress={onClose} />}
      {offer.isPurchasable && <Text variant='footnote' align='center' color={colors.textSecondary}>{t('paywall.cancellation')}</Text>}
      <View>
        <LegalLinks />
        {isAfterSignIn && <AccountLinks />}
      </View>
    </PaywallFrame>
  )
}
