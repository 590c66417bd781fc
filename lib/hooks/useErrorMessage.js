import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

/** Returns a function that translates an error or an error code, and returns null for no error. */
export function useErrorMessage () {
  const { t } = useTranslation()
  return useCallback(error => {
    if (!error) return null
    return t([`errors.${typeof error === 'string' ? error : error.code}`, 'errors.unknown'])
  }, [t])
}
