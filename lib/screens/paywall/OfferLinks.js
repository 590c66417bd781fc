import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { DeleteAccountSheet } from '../../components/DeleteAccountSheet'
import { SignOutSheet } from '../../components/SignOutSheet'

export function LegalLinks () {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View style={styles.row}>
      {['privacy', 'terms'].map(legalDocument => (
        <Button key={legalDocument} variant='text' title={t(`legal.${legalDocument}.title`)} onPress={() => navigation.navigate('Legal', { document: legalDocument })} />
      ))}
    </View>
  )
}

/** The account actions for an adult who has just signed in and buys no plan. */
export function AccountLinks () {
  const { t } = useTranslation()
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)

  return (
    <View style={styles.row}>
      <Button variant='text' title={t('account.signOut')} onPress={() => setOpenSheet('signOut')} />
      <Button variant='dangerText' title={t('account.delete')} onPress={() => setOpenSheet('deleteAccount')} />
      <SignOutSheet isVisible={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isVisible={openSheet === 'deleteAccount'} onClose={closeSheet} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' }
})
