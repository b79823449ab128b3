export const deductionTexts = {
  table: 'Tabela {{year}}',
  alreadyWithheld: 'Menos o que já foi descontado',
  cap: {
    step: 'Limitado ao que sobra',
    remainder: '{{earnings}} a receber − {{deductions}} de descontos anteriores',
    rationale: 'O desconto seria de {{amount}}, mas a rescisão não pode ficar negativa.',
  },
  inss: {
    shortLabel: 'INSS',
    base: 'Base',
    bracket: '{{number}}ª faixa',
    total: 'Total arredondado',
    segment: 'Parte que paga {{rate}}',
    rationale:
      'É a sua contribuição para a Previdência. Cada faixa do valor paga a sua própria porcentagem.',
    ceiling: 'O que passa do teto de {{amount}} não paga INSS.',
    termination: 'Aviso indenizado, férias da rescisão e multa do FGTS não pagam INSS.',
    truncation:
      'No documento da empresa o valor pode vir até 2 centavos menor, porque o eSocial corta as frações de centavo de cada faixa.',
  },
  incomeTax: {
    exempt: 'Isento',
    income: 'Rendimento',
    itemized: 'Deduções legais',
    simplified: 'Desconto simplificado',
    inssOnly: 'Deduções legais (só o INSS)',
    alimonyTerm: '{{amount}} de pensão',
    base: 'Base, com o maior dos dois',
    zeroBase: 'Base (o desconto cobre todo o rendimento)',
    exemptBracket: 'Faixa isenta',
    tableTax: 'Imposto pela tabela',
    limitedReduction: 'Redução, limitada ao imposto',
    taxDue: 'Imposto',
    waived: 'Imposto de até {{limit}} não é descontado',
    itemizedRationale:
      'Há duas formas de abater o rendimento, e vale a melhor para você. Aqui foram as deduções legais: INSS, dependentes e pensão.',
    simplifiedRationale:
      'Há duas formas de abater o rendimento, e vale a melhor para você. Aqui foi o desconto simplificado, um valor fixo.',
    reductionRationale: 'Depois, a lei reduz o imposto conforme o rendimento antes dos descontos.',
    termination: 'Aviso indenizado, férias da rescisão e multa do FGTS não pagam imposto.',
    reduction: 'Redução para quem ganha até {{limit}}',
  },
  possibleBonusTax: {
    caption: 'Não descontado do total',
    third: 'Terço dentro do abono',
    difference: 'Imposto a mais',
    rationale:
      'A Receita Federal entende que o terço dos dias vendidos paga imposto de renda. Se a empresa seguir esse entendimento, você recebe este valor a menos.',
  },
  entered: {
    alimony:
      'A pensão fixada pela Justiça ou em cartório é descontada e repassada. Ela diminui a base do imposto de renda.',
    thirteenthAdvance:
      'A parte do 13º que você recebeu adiantada neste ano é descontada na rescisão.',
    salaryAdvance:
      'O vale que você já recebeu no último mês é descontado, para não ser pago duas vezes.',
    payrollLoan:
      'É o que a empresa desconta para repassar ao banco. Confira o valor no contrato do empréstimo.',
    otherDeductions:
      'São descontos como vale-transporte e plano de saúde. A empresa só pode descontar o que a lei, o acordo coletivo ou você autorizou.',
  },
  noticeDeduction: {
    rationale:
      'Quem pede demissão deve avisar 30 dias antes. A empresa pode descontar os dias que você não cumpriu, mas também pode abrir mão: vale pedir.',
  },
  thirteenthApart: 'O 13º é calculado separado do salário.',
  inssTerm: '{{amount}} de INSS',
} as const;
