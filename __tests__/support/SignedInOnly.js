import { useSession } from '../../lib/api'

/** Unmounts `children` on sign-out, as the root navigator does. */
export function SignedInOnly ({ children }) {
  return useSession().accountId ? children : null
}
