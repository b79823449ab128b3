import type { more as portuguese } from '../pt-BR/more';
import type { Translation } from '../translation';

export const more: Translation<typeof portuguese> = {
  sourcesDescription: 'The laws and tables behind every amount',
  preferences: 'Preferences',
  preferenceNotSaved: 'Your choice could not be saved. It applies until you close the app.',
  language: { title: 'Language', system: 'Same as the phone', 'pt-BR': 'Português', en: 'English' },
  theme: { title: 'Theme', system: 'Same as the phone', light: 'Light', dark: 'Dark' },
  about: 'About the app',
  privacy: {
    title: 'Your data stays with you',
    text: 'We never ask for your name, tax ID or e-mail. What you type, your history and your documents stay on your phone and are never sent over the internet.',
  },
  disclaimer: {
    title: 'It is an estimate',
    text: 'Results are for guidance only. Collective agreements, extra pay, commissions and special cases can change the amounts.',
  },
  independence: {
    title: 'We are not the government',
    text: 'Acerto Certo is independent of all government bodies. It does not replace an official calculation or advice from a union, a lawyer or an accountant.',
  },
  appVersion: 'Version {{version}} · {{tables}}',
  notices: {
    title: 'What the app does not calculate',
    otherWorkers: {
      title: 'Other kinds of contract',
      text: 'Domestic workers (LC 150), apprentices and public servants have their own rules. So does commission-only pay.',
    },
    collectiveAgreements: {
      title: 'Collective agreements',
      text: 'Your trade may have further rights. Ask your union.',
    },
    jobProtection: {
      title: 'Job protection',
      text: 'Pregnancy, a work accident or a CIPA seat can bar a dismissal or give a right to compensation.',
    },
    baseDateIndemnity: {
      title: 'Dismissal close to the yearly raise',
      text: "A dismissal without cause in the 30 days before your trade's yearly raise may give one more salary (Lei 7.238, art. 9).",
    },
    justCause: {
      title: 'Proportional items under just cause',
      text: 'The app includes no proportional vacation or 13th salary under just cause. The TST has yet to rule on this (Tema 96).',
    },
  },
};
