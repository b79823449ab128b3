export const comparison = {
  statuses: {
    match: 'Confere',
    lower: 'Menor',
    higher: 'Maior',
    missing: 'Faltando',
    extra: 'Extra',
  },
  acknowledged: 'Reconhecido',
  unnamedLine: 'Linha sem nome',
  headline: {
    title_one: '1 item para conferir',
    title_other: '{{count}} itens para conferir',
    less: '{{amount}} a menos',
    more: '{{amount}} a mais',
    sameNet: 'Mesmo líquido',
    caption: 'no seu líquido, somando os itens abaixo',
    captionWithLoss: 'somando os itens abaixo. Mesmo assim, vale conferir {{amount}} a menos.',
    allMatch: {
      title: 'Nenhum item para conferir',
      amountText: 'Tudo confere',
      caption: 'os valores do documento batem com o cálculo',
    },
    unconfirmed: {
      title: 'Leitura não confirmada',
      amountText: 'Revise a leitura',
      caption: 'o que foi lido confere, mas pode haver linhas de fora',
    },
  },
  groups: {
    thirteenth: '13º, somado',
    thirteenthNet: '13º, menos adiantamento e impostos',
    proportionalVacation: 'Férias proporcionais, somadas',
    vacation: 'Férias, somadas',
    vacationWithThird: 'Férias e 1/3, somados',
    finalMonth: 'Salário e adicionais do último mês',
    balanceLessAbsences: 'Saldo de salário, menos faltas',
    inss: 'INSS, somado',
    incomeTax: 'Imposto de renda, somado',
    enteredDeductions: 'Descontos que você informou',
    cappedDeductions: 'Descontos, menos o ajuste de saldo',
  },
  contract: {
    hireDate: 'No documento, a admissão é {{documentDate}}; você informou {{enteredDate}}.',
    endDate: 'No documento, a saída é {{documentDate}}; você informou {{enteredDate}}.',
    reason: 'No documento, o motivo da saída é outro: {{reason}}.',
  },
  warnings: {
    readingDoubtful:
      'A leitura não foi confirmada pelos totais do documento. Revise as linhas antes de falar com a empresa.',
    tablesOutdated:
      'As tabelas do app são anteriores a esta rescisão. O INSS e o imposto de renda podem ter mudado.',
    latePayment:
      'Você informou um pagamento depois de {{deadline}}. A multa pelo atraso, de {{amount}}, não aparece no documento e pode ser pedida à parte.',
  },
  fgtsFine: {
    note: 'A multa não vem no termo: é depositada na sua conta do FGTS. Confira no app FGTS.',
    estimated:
      'Valor estimado. A multa não vem no termo: é depositada na sua conta do FGTS. Confira no app FGTS.',
  },
  notes: {
    acknowledged: 'Você reconheceu este desconto. Ele não entra na diferença.',
    groupMatch: 'A empresa dividiu estes itens de outro jeito, mas a soma é a mesma.',
    groupWithThird:
      'O documento soma o 1/3 às férias. Pergunte quantos avos e qual remuneração foram usados.',
    groupHigher: 'Pergunte se a parte do aviso prévio está incluída.',
    rounding: 'A diferença é de centavos e costuma vir do arredondamento da empresa.',
    possiblyUnread: 'Antes de tudo, veja no papel se esta linha ficou fora da leitura.',
    equalUnmappedLine:
      'Uma linha sem item tem este mesmo valor. Se for ela, volte e escolha o item.',
    higherPay:
      'O valor corresponde a uma remuneração de cerca de {{impliedPay}}; você informou {{pay}}. As empresas somam uma média de horas extras e comissões, diferente para cada verba.',
    lowerPay:
      'O valor corresponde a uma remuneração de cerca de {{impliedPay}}; você informou {{pay}}. Pergunte qual remuneração foi usada.',
    balanceMissing_one: 'O documento não traz o pagamento de 1 dia do último mês.',
    balanceMissing_other:
      'O documento não traz o pagamento dos {{count}} dias do último mês. Veja se veio no holerite.',
    extraPayMissing:
      'O documento não traz a insalubridade ou periculosidade do último mês. Pergunte se ela está somada ao saldo de salário.',
    balanceByRealDays:
      'A empresa dividiu pelos {{monthDays}} dias do mês, e não por 30. É o método do eSocial, e é aceito.',
    balanceDays_one: 'O valor equivale a 1 dia; o cálculo conta {{paidDays}}. Confira as faltas.',
    balanceDays_other:
      'O valor equivale a {{count}} dias; o cálculo conta {{paidDays}}. Confira as faltas e o último dia.',
    balanceOther_one: 'O cálculo conta 1 dia no último mês. Pergunte qual salário foi usado.',
    balanceOther_other:
      'O cálculo conta {{count}} dias no último mês. Pergunte qual salário e quantos dias foram usados.',
    noticeMissing: 'O documento não traz o aviso prévio indenizado.',
    noticeDays_one: 'O valor equivale a 1 dia.',
    noticeDays_other: 'O valor equivale a {{count}} dias.',
    noticeEntitlement_zero: 'Com menos de 1 ano, são {{noticeDays}} dias.',
    noticeEntitlement_one: 'Com 1 ano completo, são {{noticeDays}} dias.',
    noticeEntitlement_other: 'Com {{count}} anos completos, são {{noticeDays}} dias.',
    noticeNotWorked_one: 'Desses, 1 não foi trabalhado e é pago na rescisão.',
    noticeNotWorked_other: 'Desses, {{count}} não foram trabalhados e são pagos na rescisão.',
    noticeHalved: 'No acordo, eles são pagos pela metade.',
    projectionMissing: 'O aviso estende o contrato até {{date}} e dá mais {{count}}/12.',
    twelfthsMissing: 'O cálculo conta {{count}}/12, que não aparecem no documento.',
    twelfths: 'O valor equivale a {{impliedCount}}/12; o cálculo conta {{count}}/12.',
    twelfthsShort_one: 'Falta 1/12: cada mês com 15 dias ou mais conta.',
    twelfthsShort_other: 'Faltam {{count}}/12: cada mês com 15 dias ou mais conta.',
    days_one: 'O valor equivale a 1 dia; o cálculo conta {{days}}.',
    days_other: 'O valor equivale a {{count}} dias; o cálculo conta {{days}}.',
    missing: {
      accruedVacation:
        'O cálculo conta {{days}} dias de férias vencidas. Confira na carteira de trabalho se você já as tirou.',
      overdueVacation:
        'Férias não concedidas no prazo são pagas em dobro. O cálculo conta {{days}} dias nessa situação.',
      earlyTerminationIndemnity:
        'Faltavam {{days}} dias de contrato, e a empresa paga metade deles. Veja se o contrato tem cláusula de rescisão antecipada.',
    },
    thirdMissing: 'Falta o 1/3. Ele é devido sobre todas as férias pagas na rescisão.',
    thirdFollows: 'O 1/3 está certo para as férias do documento: só acompanha a diferença delas.',
    thirdOther: 'As férias do documento somam {{vacation}}, e 1/3 disso é {{third}}.',
    fineWithDeposit: 'O valor inclui a multa sobre o depósito da rescisão, o que está certo.',
    fineEstimated:
      'O cálculo estimou o seu saldo. Veja o “valor para fins rescisórios” no app FGTS.',
    fineOther: 'A multa é de {{percent}}% do “valor para fins rescisórios”, que está no app FGTS.',
    familyAllowance: 'Confira se a empresa tem os documentos dos seus filhos e quantos considerou.',
    enteredEarning:
      'O cálculo usa o valor que você informou. Compare com o ponto e as comissões do mês.',
    extraEarning: {
      familyAllowance:
        'Você não informou filhos para o salário-família. Ele não muda as outras verbas.',
      unmapped:
        'O cálculo não tem este pagamento. Se for um dos itens dele, volte e escolha o item.',
      finalMonthExtras:
        'Você não informou horas extras ou comissões do último mês. Compare com o seu ponto.',
      extraPayBalance:
        'Você não informou insalubridade ou periculosidade. Informe no cálculo: o adicional aumenta as outras verbas.',
      accruedVacation:
        'Você não informou férias vencidas. Se tem um período sem tirar, informe no cálculo.',
      other:
        'O cálculo não prevê este pagamento. Confira o motivo, o aviso e as datas que você informou.',
    },
    taxFollows: {
      finalMonth: 'Este imposto só acompanha a diferença no pagamento do último mês.',
      thirteenth: 'Este imposto só acompanha a diferença no 13º.',
      otherLines:
        'Este imposto está certo quando se contam as outras linhas do documento, como gratificações, faltas ou pensão.',
      sum: 'Somando o imposto do mês e o do 13º, o total está certo para os valores do documento.',
    },
    taxTableOutdated: 'A tabela pode ter mudado depois desta versão do app.',
    taxOnBase: 'Sobre os {{base}} do documento, o cálculo dá {{tax}}.',
    taxAdvice: {
      inss: 'Pergunte qual base foi usada: férias indenizadas e aviso indenizado não pagam INSS.',
      incomeTax: 'Confira os dependentes e se outro pagamento do mesmo mês entrou na base.',
    },
    noticeNotDeducted:
      'A empresa não descontou o aviso, e pode abrir mão dele. Isso favorece você.',
    noticeDeduction_one: 'O cálculo desconta 1 dia não cumprido. O limite é de 30 dias.',
    noticeDeduction_other:
      'O cálculo desconta {{count}} dias não cumpridos. O limite é de 30 dias.',
    earlyEndLiability:
      'A empresa só pode cobrar o prejuízo que comprovar, até {{cap}}. Peça essa comprovação.',
    extraDeduction: {
      absence:
        'Compare com o seu ponto. Falta sem justificativa desconta o dia e pode descontar o descanso da semana.',
      alimony: 'Você não informou pensão. Compare com a decisão judicial ou o acordo.',
      thirteenthAdvance: 'Confira se você recebeu este adiantamento do 13º neste ano.',
      salaryAdvance: 'Confira no seu extrato se você recebeu este adiantamento.',
      payrollLoan: 'Compare com o contrato do empréstimo e com o saldo devedor.',
      noticeDeduction:
        'O aviso só é descontado de quem pede demissão e não o cumpre. Pergunte o motivo.',
      other: 'Se você não reconhece este desconto, peça à empresa a autorização dele.',
    },
    deductionAbsent:
      'Você informou este desconto, e ele não está no documento. Veja se já foi quitado.',
    deductionDiffers: 'O valor é diferente do que você informou. Peça o detalhamento do desconto.',
  },
} as const;
