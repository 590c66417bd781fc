import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Avatar } from '../../components/Avatar'
import { Badge } from '../../components/Badge'
import { CheckMark } from '../../components/CheckMark'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { colors } from '../../constants/colors'
import { layout, radii, shadow, spacing } from '../../constants/layout'

export const PLAN_CARD_HEIGHT = 80

const PLAN_AVATARS = { family: ['cat-face', 'lion', 'frog'], individual: ['cat-face'] }
const RADIO_SIZE = 26
// The name and the price share a row.
const MAX_FONT_SCALE = 1.3

function PlanName ({ plan }) {
  const { t } = useTranslation()
  const avatars = useWindowDimensions().width < layout.compactWidth ? [] : PLAN_AVATARS[plan]
  return (
    <View style={styles.name}>
      <View style={styles.nameRow}>
        <Text variant='heading' maxFontSizeMultiplier={MAX_FONT_SCALE}>{t(`paywall.plans.${plan}.name`)}</Text>
        <View style={styles.avatars}>
          {avatars.map(avatar => <Avatar key={avatar} avatar={avatar} size={26} style={styles.avatar} />)}
        </View>
      </View>
      <Text variant='caption' color={colors.textSecondary}>{t(`paywall.plans.${plan}.readers`)}</Text>
    </View>
  )
}

export function LockedPlanCard ({ plan }) {
  return (
    <View style={styles.card}>
      <PlanName plan={plan} />
      <Icon name='lock' color={colors.outline} />
    </View>
  )
}

export function PlanCard ({ product: { plan, displayPrice }, isSelected, isCurrent, disabled, onPress }) {
  const { t } = useTranslation()
  const label = t('paywall.planLabel', { name: t(`paywall.plans.${plan}.name`), readers: t(`paywall.plans.${plan}.readers`), price: displayPrice })

  if (isCurrent) {
    return (
      <View style={styles.card}>
        <PlanName plan={plan} />
        <Badge label={t('paywall.currentPlan')} icon='check' />
      </View>
    )
  }
  return (
    <Touchable role='radio' aria-checked={isSelected} aria-label={label} disabled={disabled} onPress={onPress} style={[styles.card, isSelected && styles.selectedCard]}>
      {isSelected ? <CheckMark color={colors.dark} size={RADIO_SIZE} /> : <View style={styles.radio} />}
      <PlanName plan={plan} />
      <View style={styles.price}>
        <Text variant='heading' maxFontSizeMultiplier={MAX_FONT_SCALE}>{displayPrice}</Text>
        <Text variant='caption' color={colors.textSecondary} maxFontSizeMultiplier={MAX_FONT_SCALE}>{t('paywall.perMonth')}</Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: {
    ...shadow,
    minHeight: PLAN_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.xs,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface
  },
  selectedCard: { borderColor: colors.dark },
  radio: { width: RADIO_SIZE, height: RADIO_SIZE, borderWidth: 2, borderColor: colors.outline, borderRadius: radii.pill },
  name: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  avatars: { flexDirection: 'row' },
  avatar: { marginRight: -spacing.xxs },
  price: { alignItems: 'flex-end' }
})
