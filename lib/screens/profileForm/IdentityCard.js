import { useController, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../components/Card'
import { Scene } from '../../components/Scene'
import { layout, spacing } from '../../constants/layout'
import { useBannerHeight } from '../../hooks/useBannerHeight'
import { AvatarPicker } from './AvatarPicker'
import { BirthYearField } from './BirthYearField'
import { FieldRow } from './FieldRow'
import { NameField } from './NameField'

/** Avatar, name and birth year: all that a new profile needs. */
export const IdentityCard = ({ profileDefaults, isNew = false }) => {
  const { t } = useTranslation()
  const sceneHeight = useBannerHeight()
  const { getValues, setValue } = useFormContext()
  const { field: { value: avatar, onChange: setAvatar } } = useController({ name: 'avatar' })

  const renameHero = (name) => {
    if (getValues('heroName') === getValues('name')) setValue('heroName', name, { shouldDirty: true })
  }

  const nameAndYear = (
    <FieldRow>
      <NameField name='name' label={t('profileForm.name')} isRequired onBeforeChange={renameHero} />
      <BirthYearField years={profileDefaults.items.map(({ birthYear }) => birthYear)} />
    </FieldRow>
  )

  return (
    <Card isPadded={false}>
      {isNew && <Scene crop='banner' height={sceneHeight} theme='castle' avatar={avatar} spriteId='dragon' />}
      <View style={styles.body}>
        {isNew && nameAndYear}
        <AvatarPicker value={avatar} onChange={setAvatar} isGrid={isNew} />
        {!isNew && nameAndYear}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  body: { padding: layout.cardPadding, gap: spacing.sm }
})
