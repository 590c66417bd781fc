import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useAccount, useEntitlement, useManageSubscription } from '../../api'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { DeleteAccountSheet } from '../../components/DeleteAccountSheet'
import { FieldError } from '../../components/FieldError'
import { ListRow } from '../../components/ListRow'
import { PrivacyPromise } from '../../components/PrivacyPromise'
import { QueryBoundary } from '../../components/QueryBoundary'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { SignOutSheet } from '../../components/SignOutSheet'
import { spacing } from '../../constants/layout'
import { useErrorMessage } from '../../hooks/useErrorMessage'
import { isManageable } from './describeEntitlement'
import { ExportRow } from './ExportRow'
import { LanguageRow } from './LanguageRow'
import { PlanSummary } from './PlanSummary'

export const AccountScreen = ({ navigation }) => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const { data: account } = useAccount()
  const entitlementQuery = useEntitlement()
  const manageSubscription = useManageSubscription()
  const [sheetName, setSheetName] = useState(null)
  const closeSheet = () => setSheetName(null)
  const openPaywall = () => navigation.navigate('Paywall')

  const footer = entitlementQuery.data && (
    <ActionBar>
      <FieldError message={getErrorMessage(manageSubscription.error)} isCentered />
      {isManageable(entitlementQuery.data)
        ? <Button title={t('paywall.action.manage')} onPress={() => manageSubscription.mutate()} isLoading={manageSubscription.isPending} />
        : <Button title={t('account.seePlans')} onPress={openPaywall} />}
    </ActionBar>
  )

  return (
    <Screen header={<ScreenHeader onBack={() => navigation.goBack()} title={t('account.title')} />} footer={footer} contentStyle={styles.content}>
      <QueryBoundary query={entitlementQuery}>
        {(entitlement) => <PlanSummary entitlement={entitlement} onUpgrade={openPaywall} />}
      </QueryBoundary>
      <Card isPadded={false}>
        <LanguageRow />
        <ExportRow />
        <ListRow icon='right-from-bracket' title={t('account.signOut')} subtitle={account?.email} onPress={() => setSheetName('signOut')} />
      </Card>
      <Card isPadded={false}>
        <ListRow icon='shield-halved' title={t('legal.privacy.title')} onPress={() => navigation.navigate('Legal', { document: 'privacy' })} hasDivider />
        <ListRow icon='file-lines' title={t('legal.terms.title')} onPress={() => navigation.navigate('Legal', { document: 'terms' })} hasDivider />
        <ListRow icon='scale-balanced' title={t('licenses.title')} onPress={() => navigation.navigate('Licenses')} />
      </Card>
      <Card isPadded={false}>
        <ListRow icon='trash-can' isDestructive title={t('account.delete')} subtitle={t('account.deleteHint')} onPress={() => setSheetName('delete')} />
      </Card>
      <PrivacyPromise text={t('common.privacyPromise')} style={styles.promise} />
      <SignOutSheet isVisible={sheetName === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isVisible={sheetName === 'delete'} onClose={closeSheet} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  promise: { justifyContent: 'center' }
})
