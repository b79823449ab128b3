export const forms = {
  calculate: 'Calcular',
  missingFields: 'Falta preencher: {{fields}}',
  invalidFields: 'Confira: {{fields}}',
  optional: 'Opcional',
  none: 'Não',
  helpFor: 'Ajuda: {{label}}',
  calendarFor: 'Calendário: {{label}}',
  increase: 'Aumentar: {{label}}',
  decrease: 'Diminuir: {{label}}',
  returnKey: { next: 'Próximo', done: 'OK' },
  datePlaceholder: 'dd/mm/aaaa',
  filledCount_one: '1 preenchido',
  filledCount_other: '{{count}} preenchidos',
  month: 'Mês',
  chooseMonth: 'Escolha o mês',
  weeklyHours: 'Horas por semana',
  clear: {
    action: 'Novo cálculo',
    title: 'Começar um novo cálculo?',
    description: 'O que você digitou neste formulário será apagado.',
    confirm: 'Apagar e começar',
  },
  groups: {
    ending: 'Como o contrato terminou',
    contract: 'Contrato',
    balances: 'Férias, FGTS e dependentes',
    rare: 'Adicionais, médias e descontos',
    extraPay: 'Além do salário',
    finalMonth: 'Último mês',
    vacation: 'Férias',
    advances: 'Adiantamentos e descontos',
    payment: 'Pagamento e saque',
    lastSalaries: 'Últimos três salários',
    workHistory: 'Seu tempo de trabalho',
    salaryAndFamily: 'Salário e família',
    optionalDeductions: 'Descontos (se tiver)',
    thisYear: 'Neste ano',
    salaryAndHours: 'Salário e horas feitas',
    overtimeMonth: 'Mês das horas extras',
    workweek: 'Sua jornada',
    tables: 'Tabelas',
  },
  labels: {
    reason: 'Motivo',
    noticeMode: 'Aviso prévio',
    hasEarlyTerminationClause: 'O contrato permite sair antes',
    isNoticeDeducted: 'A empresa vai descontar o aviso',
    hasNewJob: 'Já tenho outro emprego',
    hireDate: 'Admissão',
    endDate: 'Último dia',
    fixedTermPlannedEnd: 'Fim previsto',
    monthlySalary: 'Salário bruto',
    accruedVacationPeriods: 'Férias vencidas',
    isThirteenthPaid: 'Já recebi o 13º inteiro deste ano',
    fgtsBalance: 'Saldo do FGTS',
    dependents: 'Dependentes',
    averageExtras: 'Média de extras',
    hazardPercent: 'Insalubridade',
    hasDangerPay: 'Recebo periculosidade',
    familyAllowanceChildCount: 'Filhos no salário-família',
    finalMonthExtras: 'Extras do mês',
    finalMonthUnpaidDays: 'Dias descontados',
    workedNoticeDays: 'Aviso cumprido',
    usedVacationDays: 'Dias já tirados',
    unjustifiedAbsences: 'Faltas no período',
    thirteenthAdvance: '13º adiantado',
    salaryAdvance: 'Vale já recebido',
    payrollLoan: 'Consignado',
    alimony: 'Pensão alimentícia',
    otherDeductions: 'Outros descontos',
    paymentDate: 'Data do pagamento',
    hasBirthdayWithdrawal: 'Estou no saque-aniversário',
    last3Salaries: {
      '0': 'Último salário',
      '1': 'Penúltimo salário',
      '2': 'Antepenúltimo salário',
    },
    monthsWorkedLast36: 'Meses trabalhados',
    priorRequests: 'Qual pedido de seguro é este?',
    grossSalary: 'Salário bruto',
    days: 'Dias de férias',
    sellTenDays: 'Vender 10 dias',
    monthsWorked: 'Meses trabalhados',
    firstInstallmentPaid: '1ª parcela já paga',
    hours50: 'Horas a 50%',
    hours100: 'Horas a 100%',
    monthlyHours: 'Horas por mês',
    weeklyRestDayCount: 'Folgas por semana',
    workingDays: 'Dias úteis',
    restDays: 'Dias de descanso',
    referenceDate: 'Data de referência',
  },
  hints: {
    hasEarlyTerminationClause:
      'Procure no contrato uma cláusula de “rescisão antecipada” ou o art. 481 da CLT. Com ela, vale o aviso prévio.',
    isNoticeDeducted: 'Desmarque se a empresa liberou você sem cobrar os dias.',
    hasNewJob: 'Marque se você pediu para ser liberado porque conseguiu outro emprego.',
    endDate: 'Use o último dia de trabalho, sem somar o aviso que você não vai cumprir.',
    fixedTermPlannedEnd: 'O dia em que o prazo atual acabaria. Está no contrato ou na prorrogação.',
    accruedVacationPeriods_one: 'Marque 1 se você ainda não tirou as férias deste período:',
    accruedVacationPeriods_other: 'De quantos destes períodos você ainda não tirou as férias?',
    vacationPeriod: '• {{start}} a {{end}}',
    periodCompletesOnEndDate:
      'Você completa um período de férias bem no último dia. Ele já entra na conta.',
    workedNoticeDays: 'Quantos dias do aviso você trabalhou.',
    isThirteenthPaid: 'Marque se as duas parcelas já caíram na conta.',
    fgtsBalance: 'Opcional. Em branco, o app faz uma estimativa.',
    dependents: 'Os que você declara no imposto de renda.',
    hazardPercent: 'O grau aparece no holerite e vale sobre o salário mínimo.',
    hasDangerPay: 'São 30% do salário, no holerite. Com insalubridade, vale só o maior.',
    familyAllowanceChildCount:
      'Menores de 14 anos ou com deficiência. O app confere se o seu salário dá direito.',
    paymentDate: 'Só se já recebeu: veja no extrato do banco. O atraso dá direito a multa.',
    hasBirthdayWithdrawal: 'Veja no app FGTS. Nessa modalidade, você saca só a multa.',
    reasonNotEligible:
      'Este motivo não dá direito ao seguro-desemprego. Ele é para quem foi dispensado sem justa causa.',
    last3Salaries: 'Trabalhou menos de três meses? Preencha só os que recebeu.',
    monthsWorkedLast36:
      'Com carteira assinada, nos últimos 3 anos. Não conte meses já usados em outro seguro-desemprego.',
    sellTenDays: 'Você trabalha esses dias e recebe por eles, com 1/3 (abono).',
    daysLimited: 'Vendendo 10 dias, você tira no máximo {{maximum}}. A conta usa {{maximum}} dias.',
    monthsWorked: 'Conte os meses com 15 dias ou mais de trabalho, até dezembro.',
    firstInstallmentPaid: 'Opcional. Em branco, o app usa a metade do 13º.',
    hours50: 'Em dias normais de trabalho. Digite 10:30 ou 10,5.',
    hours100: 'Em folgas e feriados, sem outro dia de descanso no lugar.',
    decimalHours:
      'Isso dá {{hours}} h e {{minutes}} min. Para digitar minutos, use dois-pontos: 10:30.',
    weeklyHours: 'O limite da lei é de 44 horas até 15/12/2026, 42 até 15/12/2027 e 40 depois.',
    monthDays:
      'Contados pelo calendário e pelos feriados nacionais. Ajuste se houve feriado local.',
    referenceDate: {
      unemployment: 'O dia em que você saiu. Ele define a tabela do seguro.',
      net: 'O dia do pagamento. Ele define as tabelas de INSS e imposto.',
      vacation: 'O dia do pagamento das férias. Ele define as tabelas de INSS e imposto.',
      thirteenth: 'Um dia do ano deste 13º. Ele define as tabelas de INSS e imposto.',
      overtime: 'Um dia do mês das horas extras. Ele define a jornada da lei.',
    },
  },
  help: {
    baseSalary:
      'É o salário-base do mês, antes dos descontos. Está no holerite e no app Carteira de Trabalho Digital. Horas extras, comissões, insalubridade e periculosidade entram em “Adicionais, médias e descontos”.',
    salaryWithExtraPay:
      'É o salário do mês, antes dos descontos, somado à insalubridade ou à periculosidade, se você recebe. Está no holerite.',
    grossSalary:
      'É tudo o que você ganha no mês, antes dos descontos: salário, horas extras, comissões e adicionais. No holerite, é o total de vencimentos, sem o salário-família.',
    fgtsBalance:
      'No app FGTS, abra o extrato desta empresa e procure o “valor para fins rescisórios”. Ele inclui o que você já sacou, e é sobre ele que a multa é calculada.',
    averageExtras:
      'Some as horas extras, as comissões e o adicional noturno dos últimos 12 holerites e divida por 12. Com menos tempo de casa, divida pelos meses que trabalhou.',
    finalMonthExtras:
      'Horas extras, comissões e adicional noturno do último mês que ainda não foram pagos, em reais. Veja no espelho de ponto ou use a calculadora de horas extras.',
    finalMonthUnpaidDays:
      'Quantos dias do último mês não serão pagos: as faltas sem justificativa e os descansos perdidos por causa delas. Veja no espelho de ponto.',
    workedNoticeDays:
      'Quantos dias do aviso prévio você trabalhou antes de sair. Conte do dia seguinte ao da carta de aviso até o último dia.',
    usedVacationDays:
      'Quantos dias do período vencido mais antigo você já tirou ou vendeu. Veja no recibo de férias ou no app Carteira de Trabalho Digital.',
    unjustifiedAbsences:
      'Quantas faltas sem justificativa você teve desde o último aniversário do contrato. Veja no espelho de ponto. Até 5 faltas não mudam as férias.',
    thirteenthAdvance:
      'A primeira parcela do 13º deste ano, se você já recebeu. Veja no holerite de novembro ou no recibo de férias.',
    salaryAdvance:
      'O adiantamento de salário (vale) que você já recebeu no último mês. Veja no extrato do banco.',
    payrollLoan:
      'O valor do empréstimo consignado que será descontado na rescisão. Veja no holerite ou no contrato do empréstimo.',
    alimony:
      'A pensão que a empresa desconta por ordem da Justiça ou escritura. Veja no holerite. Ela diminui o imposto de renda.',
    otherDeductions:
      'Some vale-transporte, vale-refeição, plano de saúde e outros descontos do holerite. Não inclua INSS nem imposto de renda: o app calcula os dois.',
    last3Salaries:
      'Os salários brutos dos três meses antes da saída, com horas extras e adicionais. Veja nos holerites ou no app Carteira de Trabalho Digital.',
    monthlyHours:
      'É o divisor que dá o valor da sua hora: as horas da semana vezes 5. Está no contrato ou no holerite.',
  },
  reasons: {
    withoutCause: {
      label: 'Fui demitido sem justa causa',
      description: 'A empresa decidiu, sem acusar você de falta grave',
    },
    resignation: { label: 'Pedi demissão', description: 'Você decidiu sair' },
    agreement: {
      label: 'Fiz acordo com a empresa',
      description: 'Os dois lados quiseram encerrar',
    },
    justCause: {
      label: 'Fui demitido por justa causa',
      description: 'A empresa alega uma falta grave',
    },
    probationEnd: { label: 'Acabou a experiência', description: 'No dia combinado' },
    fixedTermEnd: { label: 'Acabou o contrato com prazo', description: 'No dia combinado' },
    fixedTermEarlyByEmployer: {
      label: 'Fui dispensado antes do prazo',
      description: 'Na experiência ou em contrato com prazo',
    },
    fixedTermEarlyByEmployee: {
      label: 'Pedi para sair antes do prazo',
      description: 'Na experiência ou em contrato com prazo',
    },
    indirectDismissal: {
      label: 'Saí por falta grave da empresa',
      description: 'Rescisão indireta, que a Justiça precisa reconhecer',
    },
  },
  noticeModes: {
    worked: { label: 'Trabalhado', description: 'Você trabalha 30 dias depois de ser avisado.' },
    indemnified: {
      label: 'Indenizado',
      description: 'Você sai na hora e a empresa paga esses dias.',
    },
    waived: { label: 'Dispensado', description: 'A empresa liberou você de trabalhar o aviso.' },
  },
  owedNoticeModes: {
    worked: {
      label: 'Trabalhado',
      description: 'Você trabalha 30 dias depois de pedir para sair.',
    },
    waived: { label: 'Não cumprido', description: 'Você sai sem cumprir os 30 dias.' },
  },
  priorRequests: { '0': '1º pedido', '1': '2º pedido', '2': '3º ou mais' },
  weeklyRestDays: {
    byLaw: {
      label: 'Pela lei',
      description: 'Uma folga até 15/12/2026 e duas a partir de 16/12/2026.',
    },
    '1': { label: '1 folga', description: 'Conta os domingos.' },
    '2': { label: '2 folgas', description: 'Conta os sábados e os domingos.' },
  },
  serviceLength: {
    label: '{{duration}} de casa',
    separator: ' e ',
    years_one: '1 ano',
    years_other: '{{count}} anos',
    months_one: '1 mês',
    months_other: '{{count}} meses',
    days_one: '1 dia',
    days_other: '{{count}} dias',
  },
} as const;
