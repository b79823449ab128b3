import type { history as portuguese } from '../pt-BR/history';
import type { Translation } from '../translation';

export const history: Translation<typeof portuguese> = {
  search: 'Search by name',
  clearSearch: 'Clear search',
  loading: 'Opening the history',
  checkCount_one: '1 document check',
  checkCount_other: '{{count}} document checks',
  options: 'Options for {{label}}',
  locked: {
    title: 'Keep your calculations',
    description:
      'With Pro, you save each calculation on this phone and reopen it when you need it.',
  },
  empty: {
    title: 'No saved calculations yet',
    description: 'Run a calculation and tap Save on its result.',
    action: 'Run a calculation',
  },
  noMatch: {
    title: 'No calculation with that name',
    description: 'Try another word or see the whole list.',
    action: 'See all',
  },
  loadFailed: {
    title: 'The history could not be opened',
    description: 'Nothing was deleted. Try again.',
    action: 'Try again',
  },
  unreadableEntries_one: '1 saved calculation could not be read. It was not deleted.',
  unreadableEntries_other: '{{count}} saved calculations could not be read. They were not deleted.',
  deleteUnreadable: {
    action_one: 'Delete it',
    action_other: 'Delete them',
    title_one: 'Delete the calculation that does not open?',
    title_other: 'Delete the {{count}} calculations that do not open?',
    description_one:
      'It will be removed from this phone with its document checks. The others stay in the history. This cannot be undone.',
    description_other:
      'They will be removed from this phone with their document checks. The others stay in the history. This cannot be undone.',
    success_one: 'Calculation deleted.',
    success_other: 'Calculations deleted.',
  },
  unreadableChecks: 'A document check of this calculation could not be read.',
  label: { field: 'Calculation name', required: 'Enter a name so that you can find it later.' },
  suggestedLabel: {
    termination: 'Termination on {{date}}',
    other: '{{calculator}} on {{salary}}',
  },
  save: {
    action: 'Save',
    done: 'Saved',
    title: 'Save to history',
    success: 'Saved to history.',
    alreadySaved: 'This calculation is already in the history.',
    view: 'View',
  },
  rename: { action: 'Rename', title: 'Rename calculation' },
  delete: {
    action: 'Delete',
    title: 'Delete this calculation?',
    description: '“{{label}}” will be removed from this phone. This cannot be undone.',
    descriptionWithChecks:
      '“{{label}}” and its document checks will be removed from this phone. This cannot be undone.',
    success: 'Calculation deleted.',
  },
  stored: {
    text: 'Saved on {{date}} · {{tableVersion}}',
    reuse: 'New calculation from these inputs',
  },
  errors: {
    limitReached: 'Not saved: the history holds 1,000 calculations. Delete one and try again.',
    diskFull: 'Not saved: the phone is out of space. Free some space and try again.',
    unreadable: 'This calculation is damaged and does not open. The others are not affected.',
    failed: 'That did not work. What you had saved is still in the history. Try again.',
  },
};
