export const benefitTexts = {
  percentOf: '{{percent}} de {{amount}}',
  fgtsFine: {
    caption: '{{percent}} do saldo',
    estimatedCaption: '{{percent}} do saldo estimado',
    rationale:
      'A empresa paga {{percent}} de tudo o que depositou no seu FGTS neste emprego, mesmo que você já tenha sacado uma parte. O valor vai para a conta do FGTS e não aparece no termo de rescisão.',
  },
  fgtsEstimate: {
    rationale:
      'Você não informou o saldo, então estimamos os depósitos mensais com a remuneração de hoje. O valor certo é o “valor para fins rescisórios”, no app FGTS.',
  },
  fgtsDeposit: {
    caption: 'Vai para a conta do FGTS',
    rationale:
      'A empresa também deposita FGTS sobre o último salário, o aviso e o 13º ainda não adiantado. Esse depósito não sai do seu pagamento e não está no total.',
    estimated:
      'O último salário ficou fora desta conta porque o depósito dele conta como parte do saldo.',
  },
  fgtsFineOnDeposit: {
    rationale:
      'A multa também vale sobre o depósito feito na rescisão. Ela vai para a conta do FGTS e não está no total.',
  },
  fgtsWithdrawal: {
    caption: 'Até este valor, já com a multa',
    captionWithoutFine: 'Até este valor',
    rationale:
      'Você pode sacar {{percent}} do que há na conta: o saldo, o depósito da rescisão e a multa, se houver. Se você já sacou uma parte antes, o valor será menor.',
    birthdayShare: 'No acordo, você saca {{percent}} da multa.',
    birthdayRationale:
      'Como você escolheu o saque-aniversário, só a multa é liberada agora. O resto do saldo continua na conta.',
  },
  eligibility: {
    eligible: 'Pode ter direito',
    ineligible: 'Sem direito',
    monthsCaption: 'Faltam meses de trabalho',
    monthsStep: 'Trabalhou {{worked}}, e o mínimo é {{required}}',
    monthsRationale:
      'No {{number}}º pedido, a lei exige pelo menos {{required}} de trabalho com carteira assinada. Empregos anteriores também podem contar.',
    reasons: {
      withoutCause:
        'Quem é dispensado sem justa causa pode pedir o seguro, se tiver os meses de trabalho exigidos.',
      indirectDismissal:
        'Depois que a Justiça reconhece a rescisão indireta, você pode pedir o seguro, se tiver os meses de trabalho exigidos.',
      fixedTermEarlyByEmployer:
        'Quando a empresa encerra o contrato antes do prazo, você pode pedir o seguro, se tiver os meses de trabalho exigidos.',
      agreement: 'A saída por acordo não dá direito ao seguro-desemprego.',
      resignation: 'Quem pede demissão não tem direito ao seguro-desemprego.',
      justCause: 'A dispensa por justa causa não dá direito ao seguro-desemprego.',
      probationEnd: 'O fim da experiência na data combinada não dá direito ao seguro-desemprego.',
      fixedTermEnd: 'O fim do contrato na data combinada não dá direito ao seguro-desemprego.',
      fixedTermEarlyByEmployee:
        'Quem sai antes do prazo por vontade própria não tem direito ao seguro-desemprego.',
    },
  },
  averageSalary: {
    rationale:
      'A parcela é calculada sobre a média dos últimos salários antes da dispensa, no máximo três.',
  },
  installmentAmount: {
    caption: 'Por mês',
    minimumWage: 'Piso de um salário mínimo',
    ceiling: 'Teto da tabela',
    rationale:
      'A parcela depende da faixa em que a sua média cai. Ela nunca é menor que o salário mínimo nem maior que o teto da tabela.',
  },
  unemploymentBenefit: {
    caption: '{{installments}} de {{amount}}',
    rationale:
      'São 3 parcelas para menos de 12 meses de trabalho, 4 de 12 a 23 meses e 5 a partir de 24. Você informou {{months}}.',
  },
} as const;
