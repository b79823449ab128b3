import type { common as portuguese } from '../pt-BR/common';
import type { Translation } from '../translation';

export const common: Translation<typeof portuguese> = {
  appName: 'Acerto Certo',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  confirm: 'Confirm',
  understood: 'Got it',
  openMenu: 'Open menu',
  closeMenu: 'Close menu',
  sources: 'Official sources and notices',
  linkFailed: 'The browser could not be opened.',
  disclaimer: 'An estimate for guidance; not an official calculation.',
  monthAndYear: '{{month}} {{year}}',
  tabs: { Home: 'Home', History: 'History', More: 'More' },
  home: {
    headline: 'How much are you owed?',
    subheadline:
      'Every amount with its arithmetic and its law. No sign-up, and nothing leaves your phone.',
  },
  calculators: {
    termination: { title: 'Termination', description: 'You left or are leaving a job' },
    unemployment: { title: 'Unemployment insurance', description: 'Installments and amount' },
    net: { title: 'Net salary', description: 'What you take home' },
    vacation: { title: 'Vacation', description: 'With the 1/3 and sold days' },
    thirteenth: { title: '13th salary', description: 'Both installments' },
    overtime: { title: 'Overtime', description: '50%, 100% and weekly rest' },
  },
  crash: {
    title: 'Something went wrong',
    description: 'What you typed in the calculators and your history are still here.',
    restart: 'Back to Home',
  },
};
