import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { Text } from '../../components/Text'
import { tints } from '../../constants/colors'
import { spacing } from '../../constants/layout'

const SECTIONS_BY_DOCUMENT = {
  privacy: [
    { key: 'promise', sprite: 'shield', tint: tints.green },
    { key: 'collected', sprite: 'books', tint: tints.pink },
    { key: 'sent', sprite: 'robot', tint: tints.purple },
    { key: 'retention', sprite: 'hourglass-not-done', tint: tints.blue },
    { key: 'control', sprite: 'key', tint: tints.orange }
  ],
  terms: [
    { key: 'account', sprite: 'key', tint: tints.orange },
    { key: 'subscription', sprite: 'coin', tint: tints.green },
    { key: 'stories', sprite: 'robot', tint: tints.purple },
    { key: 'levels', sprite: 'bar-chart', tint: tints.blue },
    { key: 'ending', sprite: 'closed-book', tint: tints.pink }
  ]
}

export const LegalScreen = ({ navigation, route }) => {
  const { t } = useTranslation()
  const documentName = route.params.document

  return (
    <Screen header={<ScreenHeader onBack={() => navigation.goBack()} title={t(`legal.${documentName}.title`)} />} contentStyle={styles.stack}>
      {SECTIONS_BY_DOCUMENT[documentName].map(({ key, sprite, tint }) => (
        <Card key={key} style={styles.stack}>
          <View style={styles.heading}>
            <IconTile sprite={sprite} tint={tint} size={40} />
            <Text variant='heading' role='heading' style={styles.title}>{t(`legal.${documentName}.${key}.heading`)}</Text>
          </View>
          {t(`legal.${documentName}.${key}.body`).split('\n').map((paragraph) => <Text key={paragraph}>{paragraph}</Text>)}
        </Card>
      ))}
    </Screen>
  )
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 }
})
