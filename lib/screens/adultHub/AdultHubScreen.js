import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useEntitlement, useProfiles } from '../../api'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { Illustration } from '../../components/Illustration'
import { ListRow } from '../../components/ListRow'
import { QueryBoundary } from '../../components/QueryBoundary'
import { ReadingAvatars } from '../../components/ReadingAvatars'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { tints } from '../../constants/colors'
import { spacing } from '../../constants/layout'
import { ActivationCard } from './ActivationCard'
import { LapsedPlanCard } from './LapsedPlanCard'
import { ProfileMenu } from './ProfileMenu'
import { ProfileTabs } from './ProfileTabs'
import { WeekCard } from './WeekCard'

export const AdultHubScreen = ({ navigation }) => {
  const { t } = useTranslation()
  const profilesQuery = useProfiles()
  const { data: entitlement } = useEntitlement()
  const [selectedId, setSelectedId] = useState(null)
  const profiles = profilesQuery.data ?? []
  const profile = profiles.find(({ id }) => id === selectedId) ?? profiles[0]

  const planSummary = entitlement?.isEntitled
    ? t('adultHub.planSummary', { plan: t(`account.plan.${entitlement.plan}`), used: profiles.length, count: entitlement.profileLimit })
    : t('account.noPlan')

  const emptyState = (
    <EmptyState
      illustration={<Illustration size={220}><ReadingAvatars avatars={['panda']} /></Illustration>}
      title={t('profilePicker.emptyTitle')}
      message={t('adultHub.emptyMessage')}
    />
  )

  return (
    <Screen
      header={<ScreenHeader onClose={() => navigation.popTo('ProfilePicker')} title={t('common.grownUps')} />}
      footer={<ActionBar><Button icon='plus' title={t('profilePicker.addReader')} onPress={() => navigation.navigate('ProfileForm')} /></ActionBar>}
      contentStyle={styles.content}
    >
      <QueryBoundary query={profilesQuery} isEmpty={() => !profile} empty={emptyState}>
        {() => (
          <>
            {profiles.length > 1 && <ProfileTabs profiles={profiles} selectedId={profile.id} onSelect={setSelectedId} />}
            {entitlement && !entitlement.isEntitled && <LapsedPlanCard status={entitlement.status} />}
            {entitlement?.isEntitled && !profile.canGenerate && <ActivationCard key={profile.id} profile={profile} />}
            <WeekCard profile={profile} />
            <ProfileMenu profile={profile} />
          </>
        )}
      </QueryBoundary>
      <Card isPadded={false}>
        <ListRow sprite='key' tint={tints.orange} title={t('account.title')} subtitle={entitlement && planSummary} onPress={() => navigation.navigate('Account')} />
      </Card>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm }
})
