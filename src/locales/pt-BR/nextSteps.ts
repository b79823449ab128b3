export const nextSteps = {
  until: 'Até {{date}}',
  payment:
    'Prazo para a empresa pagar e entregar os documentos. Se atrasar, ela deve a você uma multa de {{fine}}.',
  latePayment:
    'A data de pagamento que você informou passa deste prazo. Se o atraso não foi causado por você, a empresa deve uma multa de {{fine}}.',
  fgts: {
    title: 'FGTS',
    available:
      'Você pode sacar até {{amount}}. Peça no app FGTS, quando o valor aparecer liberado.',
    birthday: 'Com o saque-aniversário, você saca só a multa: até {{amount}}. Peça no app FGTS.',
    unknownAmount: 'Você pode sacar o que a empresa depositou. Veja o valor e peça no app FGTS.',
    unavailable: 'No seu caso não há saque agora. O saldo continua seu e fica rendendo na conta.',
  },
  unemployment: {
    title: 'Seguro-desemprego',
    newJob: 'Como você já tem outro emprego, não pode receber o seguro.',
    window:
      'Você pode ter direito. Peça de {{start}} a {{end}}, no app Carteira de Trabalho Digital. Se não conseguir, vá a um posto do Sine.',
  },
  documents: {
    title: 'O que levar',
    description:
      'Para falar com o RH, o sindicato ou um advogado: este cálculo, o termo de rescisão, o aviso prévio, os últimos holerites, a carteira de trabalho e o extrato do FGTS.',
  },
  claim:
    'Prazo de dois anos para cobrar na Justiça do Trabalho. A ação só alcança os cinco anos anteriores a ela, então não deixe para o fim.',
} as const;
