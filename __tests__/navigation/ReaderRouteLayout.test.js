import { screen } from '@testing-library/react-native'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native'
import { ReaderRouteLayout } from '../../lib/navigation/ReaderRouteLayout'
import { buildAccount, buildProfile, renderWithProviders } from '../support'

const profile = buildProfile({ language: 'es' })
const CurrentLanguage = () => <Text>{useTranslation().i18n.language}</Text>

test.each([
  ["the profile's language on a route with a profileId", { profileId: profile.id }, 'es'],
  ["the account's interface language on any other route", undefined, 'de']
])('uses %s', async (_, params, language) => {
  await renderWithProviders(<ReaderRouteLayout route={{ params }}><CurrentLanguage /></ReaderRouteLayout>, {
    routes: { 'GET /account': buildAccount({ interfaceLanguage: 'de' }), 'GET /profiles': { items: [profile] } }
  })
  expect(await screen.findByText(language)).toBeOnTheScreen()
})
