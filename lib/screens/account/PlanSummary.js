import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useProfiles } from '../../api'
import { Badge } from '../../components/Badge'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Scene } from '../../components/Scene'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { layout, spacing } from '../../constants/layout'
import { useBannerHeight } from '../../hooks/useBannerHeight'
import { findPlanDate } from './describeEntitlement'

const ENTITLED_BADGE = { icon: 'check' }
const UNENTITLED_BADGE = { color: colors.error, backgroundColor: colors.errorContainer }

export const PlanSummary = ({ entitlement, onUpgrade }) => {
  const { t } = useTranslation()
  const { data: profiles = [] } = useProfiles()
  const { plan, status, isEntitled, profileLimit } = entitlement
  const sceneHeight = useBannerHeight()
  const planDate = findPlanDate(entitlement)
  const avatars = profiles.length > 0 ? profiles.map(({ avatar }) => avatar) : ['panda']

  return (
    <Card isPadded={false}>
      <Scene crop='banner' height={sceneHeight} theme='city' avatars={avatars} />
      <View style={styles.body}>
        <View style={styles.row}>
          <Text variant='title' role='heading'>{plan ? t(`account.plan.${plan}`) : t('account.noPlan')}</Text>
          {status && <Badge label={t(`account.status.${status}`)} {...(isEntitled ? ENTITLED_BADGE : UNENTITLED_BADGE)} />}
        </View>
        {!isEntitled && <Text color={colors.textSecondary} style={styles.message}>{t('account.unentitledMessage', { context: status })}</Text>}
        {planDate && <DetailRow label={t(planDate.labelKey)} value={t('formats.longDate', { date: new Date(planDate.date) })} />}
        {isEntitled && <DetailRow label={t('account.readers')} value={t('common.position', { current: profiles.length, total: profileLimit })} hasDivider />}
        {isEntitled && plan === 'individual' && <Button variant='secondary' size='medium' title={t('paywall.action.upgrade')} onPress={onUpgrade} style={styles.message} />}
      </View>
    </Card>
  )
}

const DetailRow = ({ label, value, hasDivider }) => (
  <View accessible style={[styles.row, hasDivider && styles.divider]}>
    <Text color={colors.textSecondary}>{label}</Text>
    <Text variant='label'>{value}</Text>
  </View>
)

const styles = StyleSheet.create({
  body: { paddingHorizontal: layout.cardPadding, paddingVertical: spacing.xxs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: spacing.xs, paddingVertical: 10 },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  message: { marginBottom: spacing.sm }
})
