import type { documentCheck as portuguese } from '../pt-BR/documentCheck';
import type { Translation } from '../translation';

export const documentCheck: Translation<typeof portuguese> = {
  title: 'Check document',
  checkButton: "Check employer's document",
  undo: 'Undo',
  homeCard: {
    title: 'Got your termination form?',
    description: 'Check the amounts before you sign',
  },
  steps: {
    label: 'Step {{number}} of 3: {{name}}',
    document: 'Document',
    review: 'Review',
    compare: 'Compare',
  },
  sections: { earning: 'Payments', deduction: 'Deductions' },
  unmapped: { earning: 'Payment with no item', deduction: 'Deduction with no item' },
  source: {
    title: 'Where is your document?',
    hint: 'Use the termination form or the statement that your employer gave you.',
    takePhoto: { title: 'Take photo', description: 'It is on paper' },
    choosePdf: { title: 'Open PDF', description: 'It came by e-mail or message' },
    choosePhoto: { title: 'Choose from gallery', description: 'You already have the photo' },
    typeValues: { title: 'Type the values', description: 'No photo or file' },
    openSettings: 'Open Settings',
    privacy: 'It is read on your phone. The app keeps no file, name or tax ID.',
  },
  tips: {
    title: 'For a good photo',
    page: 'The page with the amounts, whole and flat',
    light: 'Good light, no shadow or glare',
    angle: 'Phone level, right above the page',
  },
  crop: {
    title: 'Adjust the photo',
    hint: 'Drag the corners. Keep the dates and amounts.',
    photo: 'Photo of the document',
    rotate: 'Rotate',
    read: 'Read photo',
    corners: {
      top: { left: 'Top left corner', right: 'Top right corner' },
      bottom: { left: 'Bottom left corner', right: 'Bottom right corner' },
    },
  },
  reading: {
    title: 'Reading the document',
    hint: 'It takes a few seconds. Nothing leaves your phone.',
  },
  review: {
    read: { title: 'Review what was read', hint: 'Tap an item or an amount to correct it.' },
    manual: {
      title: 'Type the values',
      hint: 'Copy each payment and each deduction from the document.',
    },
    emptyTitle: 'No lines yet',
    emptyText: 'Add a line for each amount in the document.',
    listItems: "List the calculation's items",
    valueLabel: 'Amount of {{line}}',
    mappingHint: 'Changes the item or removes the line',
    unreadable: 'Unreadable amount: type it',
    missingValue: 'Type the amount.',
    invalidValue: 'Type only numbers, such as 1.500,00',
    addLine: 'Add line',
    addTitle: 'Which item is it?',
    removeLine: 'Remove line',
    lineRemoved: 'Line removed.',
    retake: 'Take another photo',
    otherFile: 'Use another photo or PDF',
    compare: 'Compare',
    continue: 'Continue',
    discard: {
      title: 'Discard what you typed?',
      description: 'The lines and corrections on this screen will be lost.',
      confirm: 'Discard',
    },
    doubtful: {
      title: 'Continue without reviewing?',
      description:
        "The document's totals do not confirm these lines. A misreading can look like the employer's mistake.",
      confirm: 'Continue anyway',
    },
  },
  totals: {
    confirmed: "The lines agree with the document's totals.",
    confirmedNet: "The lines agree with the document's totals: a net of {{net}}.",
    unverified:
      'There are too few totals to confirm the reading. Compare each line with the document.',
    mismatchTitle: 'The lines do not agree with the total',
    mismatch: {
      gross:
        'The payments add up to {{summed}}, and the total read is {{stated}}. Look for a wrong or missing line.',
      deductions:
        'The deductions add up to {{summed}}, and the total read is {{stated}}. Look for a wrong or missing line.',
      net: 'The lines give {{summed}}, and the net read is {{stated}}. Look for a wrong or missing line.',
    },
    discard: 'The total was misread',
  },
  prefill: {
    complete:
      'We filled in what the document says. Check each field, the notice and accrued vacation too, then calculate to compare.',
    withoutReason:
      'We filled in what the document says, but did not find the reason for leaving. Choose it, check the rest, then calculate to compare.',
    empty:
      'Enter or correct the details of your contract, then calculate to compare with the document.',
  },
  comparison: {
    app: 'Calculation',
    document: 'Document',
    difference: 'Difference',
    absent: 'none',
    whatToCheck: 'What to check',
    acknowledge: 'I recognize this deduction',
    matches_one: '1 item matches',
    matches_other: '{{count}} items match',
    recalculateTitle: 'Amounts that the calculation did not have',
    recalculate: 'Recalculate with them',
    openCalculation: 'See the calculation',
    openCalculationHint: 'The arithmetic and the law behind each amount',
  },
  saved: { title: 'Check of {{date}}', sources: { photo: 'Photo', pdf: 'PDF', manual: 'Typed' } },
  failures: {
    cameraDenied: {
      title: 'No permission to use the camera',
      text: 'The camera is only used to photograph the document. Tap “Take photo” to allow it, open the PDF or type the values.',
    },
    cameraBlocked: {
      title: 'No permission to use the camera',
      text: "The camera is only used to photograph the document. Allow it in your phone's Settings, open the PDF or type the values.",
    },
    cameraUnavailable: {
      title: 'The camera did not open',
      text: 'Choose a photo from the gallery, open the PDF or type the values.',
    },
    pickerFailed: {
      title: 'Could not get the file',
      text: 'If it is in the cloud, download it to your phone and try again, or type the values.',
    },
    corruptPhoto: {
      title: 'Could not open the photo',
      text: 'Take another photo or type the values.',
    },
    noValues: {
      title: 'No values read',
      text: 'Try a sharper photo or enter values.',
    },
    passwordProtected: {
      title: 'The PDF has a password',
      text: 'Ask your employer for a copy without one, use a screenshot of the page or type the values.',
    },
    corruptFile: {
      title: 'The file is damaged',
      text: 'Download it again, ask your employer for another copy or type the values.',
    },
    unsupportedFile: {
      title: 'The file is not a PDF or a photo',
      text: 'Choose the PDF of the form, take a photo or type the values.',
    },
    fileTooLarge: {
      title: 'The file is over 25 MB',
      text: 'Use a smaller file, photograph only the page with the amounts or type them.',
    },
    tooManyPages: {
      title: 'The PDF has over 20 pages',
      text: 'Use a screenshot of the page with the amounts or type them.',
    },
    imageTooLarge: {
      title: 'The photo is over 110 megapixels',
      text: "Take another at the camera's normal resolution or type the values.",
    },
    timeout: {
      title: 'Reading took too long',
      text: 'Close other apps and try again, or type the values.',
    },
    readerFailed: {
      title: 'Could not read the document',
      text: 'Try again or type the values.',
    },
  },
};
