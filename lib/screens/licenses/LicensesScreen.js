import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { colors } from '../../constants/colors'
import { layout, spacing } from '../../constants/layout'
import { licenseNotices } from '../../constants/licenses'

export const LicensesScreen = ({ navigation }) => {
  const { t } = useTranslation()

  return (
    <Screen header={<ScreenHeader onBack={() => navigation.goBack()} title={t('licenses.title')} />} isScrollable={false} isPadded={false}>
      <FlatList
        data={licenseNotices}
        renderItem={({ item }) => <LicenseCard notice={item} />}
        ListHeaderComponent={<Text color={colors.textSecondary}>{t('licenses.introduction')}</Text>}
        contentContainerStyle={styles.list}
      />
    </Screen>
  )
}

const LicenseCard = ({ notice }) => {
  const [isExpanded, setIsExpanded] = useState(false)

  return (
    <Card isPadded={false}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.summary}>
        <View style={styles.texts}>
          <Text variant='label'>{notice.name}</Text>
          <Text variant='footnote' color={colors.textSecondary}>{notice.license}</Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color={colors.textSecondary} />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          <Text variant='caption'>{notice.copyright}</Text>
          <Text variant='footnote' color={colors.textSecondary} accessibilityLanguage='en'>{notice.text}</Text>
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: layout.screenPadding, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: layout.cardPadding, paddingVertical: spacing.sm },
  texts: { flex: 1 },
  details: { gap: spacing.xs, padding: layout.cardPadding, paddingTop: 0 }
})
