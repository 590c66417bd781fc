import contentNotices from '../../assets/licenses/content.json'
import packageNotices from '../../assets/licenses/packages.json'

/**
 * Notices for the art, fonts and data, then for the runtime packages. `node scripts/updateLicenses.js` writes the latter.
 *
 * @type {{ id: string, name: string, license: string, copyright: string, text: string }[]}
 */
export const licenseNotices = [...contentNotices, ...packageNotices]
