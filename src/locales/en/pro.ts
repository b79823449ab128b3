import type { pro as portuguese } from '../pt-BR/pro';
import type { Translation } from '../translation';

export const pro: Translation<typeof portuguese> = {
  title: 'Acerto Certo Pro',
  tagline: 'Pay once. No subscription.',
  discover: 'Get Pro',
  active: 'Pro is active',
  summary: 'Document check, PDF and history',
  activeSummary: 'Active on this phone',
  benefits: {
    documentCheck: {
      title: 'Check the termination document',
      description: 'Photo or PDF, compared item by item',
    },
    report: { title: 'PDF report', description: 'To take to HR, a union or a lawyer' },
    history: { title: 'History on your phone', description: 'Save and reopen your calculations' },
    noAds: { title: 'No ads', description: 'Just you and the numbers' },
  },
  assurance:
    'Calculations stay free. The purchase belongs to your store account and comes back on a new phone.',
  buy: 'Buy',
  buyFor: 'Buy for {{price}}',
  buying: 'Waiting for the store…',
  restore: 'Restore purchase',
  continue: 'Continue',
  price: {
    loading: 'Getting the price…',
    offline: 'No connection to get the price.',
    error: 'The store gave no price.',
    retry: 'Try again',
  },
  unlocked: { title: 'Pro unlocked!', text: 'Thank you! It works now, even offline.' },
  owned: { title: 'You already have Pro', text: 'All of this is yours, even offline.' },
  outcomes: {
    cancelled: { title: 'You cancelled', text: 'Nothing was charged.' },
    pending: {
      title: 'Waiting for the payment',
      text: 'Pro unlocks as soon as the store confirms it. A boleto can take a few days.',
    },
    offline: { title: 'Connect to buy or restore', text: 'Calculations work offline.' },
    error: { title: 'The store did not complete the request', text: 'Try again in a few minutes.' },
    notOwned: {
      title: 'No purchase found',
      text: 'Check that the store is signed in to the account you bought it with.',
    },
  },
  banner: { label: 'Ad', title: 'Check and save with Pro', text: 'One-time payment' },
};
