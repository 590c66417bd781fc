import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useAccount, useCreateProfile, useEntitlement } from '../../api'
import { BottomSheet } from '../../components/BottomSheet'
import { Card } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { avatarIds } from '../../constants/avatars'
import { tints } from '../../constants/colors'
import { ConsentNotice } from './ConsentNotice'
import { IdentityCard } from './IdentityCard'
import { PLAN_LIMIT_CODES, PlanLimitNotice } from './PlanLimitNotice'
import { createNewProfileFields, findPlanLimitCode, normalizeFields, omitUnsetFields, resolveLevelFields } from './profileFields'
import { ProfileFormLayout } from './ProfileFormLayout'
import { SettingsCards } from './SettingsCards'

export const CreateProfileForm = ({ profiles, profileDefaults }) => {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { data: account } = useAccount()
  const { data: entitlement } = useEntitlement()
  const createProfile = useCreateProfile()
  const [areSettingsVisible, setAreSettingsVisible] = useState(false)
  const [isConsentVisible, setIsConsentVisible] = useState(false)
  const unusedAvatar = avatarIds.find((id) => !profiles.some(({ avatar }) => avatar === id))
  const form = useForm({ defaultValues: createNewProfileFields({ avatar: unusedAvatar, language: i18n.language }) })
  const fields = useWatch({ control: form.control })
  const { isDirty } = form.formState

  // Before any input the cached plan decides. Afterwards only the server's refusal does, and the input is kept.
  const refusalCode = PLAN_LIMIT_CODES.find((code) => code === createProfile.error?.code)
  const limitCode = isDirty ? refusalCode : entitlement && findPlanLimitCode(entitlement, profiles.length)

  const create = () => createProfile.mutate(omitUnsetFields(normalizeFields(form.getValues())), {
    onSettled: () => setIsConsentVisible(false)
  })

  const submit = () => {
    if (account?.consentedAt) create()
    else setIsConsentVisible(true)
  }

  const openPaywall = () => {
    createProfile.reset()
    navigation.navigate('Paywall')
  }

  const closeNotice = () => {
    if (!limitCode) setIsConsentVisible(false)
    else if (isDirty) createProfile.reset()
    else navigation.goBack()
  }

  const settingsSummary = t('profileForm.settingsSummary', {
    context: fields.birthYear && 'level',
    language: t(`languages.${fields.language}`),
    lexile: resolveLevelFields(fields, profileDefaults).lexile
  })

  return (
    <ProfileFormLayout
      form={form}
      title={t('profileForm.createTitle')}
      submitLabel={t('profileForm.create')}
      onSubmit={submit}
      isSaving={createProfile.isPending}
      isSaved={createProfile.isSuccess}
      error={refusalCode ? null : createProfile.error}
    >
      <IdentityCard profileDefaults={profileDefaults} isNew />
      {areSettingsVisible
        ? <SettingsCards profileDefaults={profileDefaults} isNew />
        : (
          <Card isPadded={false}>
            <ListRow sprite='pencil' tint={tints.peach} title={t('profileForm.moreSettings')} subtitle={settingsSummary} onPress={() => setAreSettingsVisible(true)} />
          </Card>
          )}
      <BottomSheet isVisible={isFocused && (Boolean(limitCode) || isConsentVisible)} onClose={closeNotice}>
        {limitCode
          ? <PlanLimitNotice code={limitCode} onUpgrade={openPaywall} onCancel={closeNotice} />
          : <ConsentNotice onAgree={create} onCancel={closeNotice} isLoading={createProfile.isPending} />}
      </BottomSheet>
    </ProfileFormLayout>
  )
}
