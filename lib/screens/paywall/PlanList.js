import { Skeleton } from '@rneui/themed'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '../../constants/layout'
import { PLAN_CARD_HEIGHT, PlanCard } from './PlanCard'

export function PlanListSkeleton () {
  const { t } = useTranslation()
  return (
    <View accessible role='progressbar' aria-label={t('common.loading')} style={styles.list}>
      <Skeleton height={PLAN_CARD_HEIGHT} style={styles.skeleton} />
      <Skeleton height={PLAN_CARD_HEIGHT} style={styles.skeleton} />
    </View>
  )
}

export function PlanList ({ products, selectedPlan, currentPlan, disabled, onSelect }) {
  const { t } = useTranslation()
  return (
    <View role='radiogroup' aria-label={t('paywall.plansLabel')} style={styles.list}>
      {products.map(product => (
        <PlanCard
          key={product.plan}
          product={product}
          isSelected={product.plan === selectedPlan}
          isCurrent={product.plan === currentPlan}
          disabled={disabled}
          onPress={() => onSelect(product.plan)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  skeleton: { borderRadius: radii.card }
})
