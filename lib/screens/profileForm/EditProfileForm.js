import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDeleteProfile, useUpdateProfile } from '../../api'
import { Button } from '../../components/Button'
import { ConfirmationSheet } from '../../components/ConfirmationSheet'
import { tints } from '../../constants/colors'
import { useErrorMessage } from '../../hooks/useErrorMessage'
import { IdentityCard } from './IdentityCard'
import { normalizeFields, pickChangedFields, pickProfileFields } from './profileFields'
import { ProfileFormLayout } from './ProfileFormLayout'
import { SettingsCards } from './SettingsCards'

export const EditProfileForm = ({ profile, profileDefaults }) => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const updateProfile = useUpdateProfile(profile.id)
  const deleteProfile = useDeleteProfile()
  const [isSaved, setIsSaved] = useState(false)
  const [isDeleteVisible, setIsDeleteVisible] = useState(false)
  // Untouched fields follow the server, for example after an automatic level change.
  const form = useForm({ values: pickProfileFields(profile), resetOptions: { keepDirtyValues: true } })

  const save = (fields) => {
    const changedFields = pickChangedFields(normalizeFields(fields), profile)
    if (Object.keys(changedFields).length === 0) return setIsSaved(true)
    updateProfile.mutate(changedFields, { onSuccess: () => setIsSaved(true) })
  }

  const closeDeleteSheet = () => {
    deleteProfile.reset()
    setIsDeleteVisible(false)
  }

  return (
    <ProfileFormLayout
      form={form}
      title={t('profileForm.editTitle')}
      submitLabel={t('profileForm.save')}
      onSubmit={save}
      isSaving={updateProfile.isPending}
      isSaved={isSaved}
      error={updateProfile.error}
    >
      <IdentityCard profileDefaults={profileDefaults} />
      <SettingsCards profileDefaults={profileDefaults} />
      <Button variant='dangerText' icon='trash-can' title={t('profileForm.delete', { name: profile.name })} onPress={() => setIsDeleteVisible(true)} />
      <ConfirmationSheet
        isVisible={isDeleteVisible}
        onClose={closeDeleteSheet}
        sprite={profile.avatar}
        tint={tints.pink}
        title={t('profileForm.deleteTitle', { name: profile.name })}
        message={t('profileForm.deleteMessage')}
        confirmLabel={t('profileForm.deleteConfirm')}
        onConfirm={() => deleteProfile.mutate(profile.id)}
        isDestructive
        isLoading={deleteProfile.isPending}
        error={getErrorMessage(deleteProfile.error)}
      />
    </ProfileFormLayout>
  )
}
