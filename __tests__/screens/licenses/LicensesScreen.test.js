import { screen } from '@testing-library/react-native'
import { licenseNotices } from '../../../lib/constants/licenses'
import { LicensesScreen } from '../../../lib/screens/licenses/LicensesScreen'
import { renderScreen } from '../../support'
import { press } from '../../support/actions'

test('a notice expands to its full text', async () => {
  const [notice] = licenseNotices
  await renderScreen(LicensesScreen)
  expect(screen.queryByText(notice.text)).toBeNull()
  await press(notice.name)
  expect(screen.getByText(notice.text)).toBeVisible()
})
