import { useAccount, useAddAdultBirthYear } from '../api'
import { useLocalStore } from '../hooks/useLocalStore'
import { isAdultBirthYear } from './gateRules'

// Holds a first year that was entered while the server was unreachable.
const UNSENT_YEAR_KEY = 'adultGate/unsentYear'

/** `checkYear(year)` resolves to whether `year` opens the gate. The account's first adult year is remembered. */
export const useYearCheck = () => {
  const localStore = useLocalStore()
  const { data: account, refetch: refetchAccount } = useAccount()
  const addYear = useAddAdultBirthYear()
  const hasStoredYear = account.adultBirthYears.length > 0
  const unsentYear = localStore.get(UNSENT_YEAR_KEY)

  const registerFirstYear = async (year) => {
    try {
      await addYear.mutateAsync({ year })
    } catch (error) {
      if (error.code === 'invalid_birth_year') return false
      // The server asks for a code if another device has stored the first year in the meantime.
      if (error.code === 'invalid_code') return (await refetchAccount()).data.adultBirthYears.includes(year)
      await localStore.set(UNSENT_YEAR_KEY, year)
    }
    return true
  }

  const checkYear = async (year) => {
    if (hasStoredYear) return account.adultBirthYears.includes(year)
    if (unsentYear === undefined) return isAdultBirthYear(year, Date.now()) && registerFirstYear(year)
    if (year === unsentYear) addYear.mutate({ year })
    return year === unsentYear
  }

  return { checkYear, isFirstYear: !hasStoredYear && unsentYear === undefined }
}
