export const planning = {
  ways: {
    entryTitle: 'Ofereceram um acordo?',
    entryDescription: 'Compare demissão, acordo e pedido de demissão',
    title: 'Formas de sair',
    overline: 'Acordo em vez de demissão',
    loss: '{{amount}} a menos',
    lossDescription: 'somando o que a empresa paga, o saque do FGTS e o seguro-desemprego',
    names: {
      withoutCause: 'Demissão sem justa causa',
      agreement: 'Acordo',
      resignation: 'Pedido de demissão',
    },
    entered: 'Seu cálculo',
    employerPayment: 'A empresa paga',
    fgtsWithdrawal: 'Saque do FGTS',
    unemploymentBenefit: 'Seguro-desemprego',
    unemploymentInstallments: 'Seguro-desemprego ({{count}} parcelas)',
    notice: {
      worked: 'Com aviso trabalhado',
      indemnified: 'Com aviso indenizado',
      waived: 'Com aviso dispensado',
      unserved: 'Sem cumprir o aviso',
    },
    openResult: 'Abre a conta completa',
    assumptions:
      'As três contas usam o mesmo contrato e o mesmo último dia. O seguro-desemprego supõe um primeiro pedido, conta só este emprego e acaba se você for contratado. O FGTS que você não saca continua seu, guardado na conta.',
  },
  gains: {
    title: 'Datas que mudam o valor',
    description:
      'Saindo mais tarde, você ganha isto além do salário dos dias a mais. Valores antes dos impostos.',
    date_one: '{{date}}, 1 dia depois',
    date_other: '{{date}}, {{count}} dias depois',
    cumulative: 'Somando as datas até aqui: {{amount}}',
    types: {
      noticeDays: 'Mais 3 dias de aviso',
      thirteenthMonth: 'Mais 1/12 de 13º',
      vacationMonth: 'Mais 1/12 de férias, com 1/3',
      vacationPeriod: 'Mais um período de férias, com 1/3',
      overdueVacation: 'Férias não tiradas passam a valer em dobro, com 1/3',
    },
  },
} as const;
