import { screen } from '@testing-library/react-native'
import { LegalScreen } from '../../../lib/screens/legal/LegalScreen'
import { renderScreen } from '../../support'

test.each([['privacy', /kept for 13 months/], ['terms', /until you cancel/]])('the %s document has text for every section', async (documentName, expectedText) => {
  await renderScreen(LegalScreen, { params: { document: documentName } })
  expect(screen.getByText(expectedText)).toBeVisible()
  expect(screen.queryByText(/^legal\./)).toBeNull()
})
