/**
 * Decides what the Paywall offers. Buying again would charge twice while a payment is being retried (`pastDue`),
 * or while the plan is billed by the other platform's store (`otherStore`).
 *
 * @returns {'subscribe' | 'expired' | 'pastDue' | 'upgrade' | 'otherStore' | 'subscribed'}
 */
export function getOfferKind ({ isEntitled, plan, status, store }, deviceStore) {
  if (!isEntitled) {
    if (status === 'past_due') return 'pastDue'
    return status ? 'expired' : 'subscribe'
  }
  if (plan === 'family') return 'subscribed'
  return store && store !== deviceStore ? 'otherStore' : 'upgrade'
}
