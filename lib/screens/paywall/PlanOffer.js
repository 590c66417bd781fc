import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '../../components/Button'
import { PillButton } from '../../components/PillButton'
import { ScreenHeader } from '../../components/ScreenHeader'
import { StatusBanner } from '../../components/StatusBanner'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { layout, spacing } from '../../constants/layout'
import { useErrorMessage } from '../../hooks/useErrorMessage'
import { BenefitList } from './BenefitList'
import { OfferActions } from './OfferActions'
import { AccountLinks, LegalLinks } from './OfferLinks'
import { PaywallFrame } from './PaywallFrame'
import { PlanList, PlanListSkeleton } from './PlanList'
import { useCheckout } from './useCheckout'
import { useHasSavedStories } from './useHasSavedStories'
import { useOffer } from './useOffer'

function getTitleKey ({ kind, product }) {
  if (kind === 'subscribe' && product?.hasFreeTrial) return 'trial'
  return kind === 'otherStore' ? 'upgrade' : kind
}

function OfferHeading ({ offer, isCompact }) {
  const { t } = useTranslation()
  const title = t(`paywall.title.${getTitleKey(offer)}`)

  if (offer.kind === 'subscribe') return <Text role='heading' variant={isCompact ? 'title' : 'display'} align='center'>{title}</Text>
  return (
    <View style={!isCompact && styles.heading}>
      <Text role='heading' variant={isCompact ? 'heading' : 'title'} align='center'>{title}</Text>
      <Text variant={isCompact ? 'footnote' : 'body'} align='center' color={colors.textSecondary}>{t(`paywall.notice.${offer.kind}`)}</Text>
    </View>
  )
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
  const hasSavedStories = useHasSavedStories()
  const isFirstOffer = offer.kind === 'subscribe'
  // In a short window the prices come first, so that they are visible above the purchase button.
  const isCompact = useWindowDimensions().height < layout.compactHeight
  const benefits = (isFirstOffer || !offer.isPurchasable) && <BenefitList />
  const restoreButton = <PillButton title={t('paywall.restore')} isLoading={checkout.isRestoring} onPress={() => checkout.restorePurchases()} />

  return (
    <PaywallFrame
      sceneHeight={isFirstOffer ? 236 : 310}
      header={<ScreenHeader onClose={isAfterSignIn ? undefined : onClose} right={restoreButton} />}
      footer={<OfferActions offer={offer} checkout={checkout} />}
    >
      <OfferHeading offer={offer} isCompact={isCompact} />
      {!isCompact && benefits}
      {offer.isPurchasable && <Plans offer={offer} disabled={checkout.isBusy} />}
      {isCompact && benefits}
      {isAfterSignIn && hasSavedStories && <Button variant='secondary' size='medium' icon='book-open' title={t('paywall.savedStories')} onPress={onClose} />}
      {offer.isPurchasable && <Text variant='footnote' align='center' color={colors.textSecondary}>{t('paywall.cancellation')}</Text>}
      <View>
        <LegalLinks />
        {isAfterSignIn && <AccountLinks />}
      </View>
    </PaywallFrame>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginBottom: spacing.xxs }
})
