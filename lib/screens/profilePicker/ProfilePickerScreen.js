import { Skeleton } from '@rneui/themed'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useEntitlement, useProfiles } from '../../api'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { Illustration } from '../../components/Illustration'
import { Logo } from '../../components/Logo'
import { PillButton } from '../../components/PillButton'
import { QueryBoundary } from '../../components/QueryBoundary'
import { ReadingAvatars } from '../../components/ReadingAvatars'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { SpokenHeading } from '../../components/SpokenHeading'
import { layout, radii, spacing } from '../../constants/layout'
import { useTileWidth } from '../../hooks/useTileWidth'
import { Landscape } from './Landscape'
import { AddProfileTile, ProfileTile } from './ProfileTile'

export const ProfilePickerScreen = ({ navigation }) => {
  const { t } = useTranslation()
  const profilesQuery = useProfiles()
  const { data: entitlement } = useEntitlement()
  const isCompact = useWindowDimensions().width < layout.compactWidth
  const profileCount = profilesQuery.data?.length

  const addProfile = () => entitlement?.isEntitled === false
    ? navigation.navigate('Paywall')
    : navigation.navigate('Adult', { screen: 'ProfileForm' })

  return (
    <Screen
      header={(
        <ScreenHeader
          left={<Logo isNameVisible={!isCompact} />}
          right={<PillButton icon='lock' title={t('common.grownUps')} onPress={() => navigation.navigate('Adult')} />}
        />
      )}
      footer={profileCount === 0 && (
        <ActionBar>
          <Button icon='plus' title={t('profilePicker.addFirstReader')} onPress={addProfile} />
        </ActionBar>
      )}
    >
      <QueryBoundary isSpoken query={profilesQuery} skeleton={<TileSkeletons />} isEmpty={profiles => profiles.length === 0} empty={<NoProfiles />}>
        {profiles => <ProfileGrid profiles={profiles} onSelect={profileId => navigation.navigate('Library', { profileId })} onAdd={addProfile} />}
      </QueryBoundary>
      {profileCount > 0 && <Landscape />}
    </Screen>
  )
}

const ProfileGrid = ({ profiles, onSelect, onAdd }) => {
  const { t } = useTranslation()
  const { width, height } = useWindowDimensions()
  const tileWidth = useTileWidth(width > layout.maxContentWidth && profiles.length > 3 ? 3 : 2, spacing.md)
  const isCompact = height < layout.compactHeight

  return (
    <View style={width > layout.maxContentWidth && styles.tabletGrid}>
      <SpokenHeading isCentered text={t('profilePicker.title')} variant={isCompact ? 'title' : 'display'} style={isCompact ? styles.compactTitle : styles.title} />
      <View style={styles.grid}>
        {profiles.map(profile => <ProfileTile key={profile.id} profile={profile} width={tileWidth} onPress={() => onSelect(profile.id)} />)}
        <AddProfileTile width={tileWidth} onPress={onAdd} />
      </View>
    </View>
  )
}

const NoProfiles = () => {
  const { t } = useTranslation()
  const illustration = (
    <Illustration size={272}>
      <ReadingAvatars avatars={['panda', 'cat-face', 'frog']} />
    </Illustration>
  )

  return <EmptyState illustration={illustration} title={t('profilePicker.emptyTitle')} message={t('profilePicker.emptyMessage')} />
}

const TileSkeletons = () => {
  const tileWidth = useTileWidth(2, spacing.md)

  return (
    <>
      <Skeleton width={220} height={38} style={[styles.skeleton, styles.title]} />
      <View style={styles.grid}>
        {[0, 1, 2, 3].map(index => <Skeleton key={index} width={tileWidth} height={196} style={styles.skeleton} />)}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  title: { alignSelf: 'center', marginVertical: spacing.xl },
  compactTitle: { marginTop: spacing.xs, marginBottom: spacing.md },
  tabletGrid: { paddingTop: spacing.xxl * 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md, marginBottom: spacing.sm },
  skeleton: { borderRadius: radii.card }
})
