export const resultNotices = {
  tableVersion: 'Tabelas {{year}}, v{{revision}}',
  distribution: {
    employer: 'A empresa paga até {{date}}',
    fgts: 'Multa, na conta do FGTS',
    net: 'Fica com você',
  },
  warnings: {
    tablesOutdated:
      'As tabelas do app valem até {{validUntil}}, e o seu cálculo tem uma data depois disso. Usamos as últimas que temos: INSS, imposto e benefícios podem ter mudado.',
    belowMinimumWage:
      'O salário informado é menor que o mínimo de {{minimumWage}}. Isso pode acontecer em jornada reduzida; se não é o seu caso, vale conferir.',
    probationTooLong:
      'A experiência pode durar até {{maximumDays}} dias, e a sua durou {{contractDays}}. Passando do limite, o contrato vira comum e a dispensa dá aviso prévio e multa do FGTS. Vale conferir.',
    workedNoticeTooShort:
      'O aviso trabalhado dura 30 dias, mas o contrato inteiro durou {{days}}. Confira as datas e o tipo de aviso.',
    deductionsAboveRemuneration:
      'Os outros descontos, somados ao aviso não cumprido se houver, passam de um mês de remuneração ({{remuneration}}), que é o limite da CLT (art. 477, § 5º). Vale conferir.',
    deductionsCapped:
      'Os descontos passam do que a empresa tem a pagar. Como a rescisão não pode ficar negativa, deixamos de descontar {{uncoveredAmount}}. Isso não perdoa dívidas como pensão e empréstimo.',
    vacationTooShort:
      'Pela CLT (art. 134, § 1º), nenhum período de férias pode ter menos de {{minimumDays}} dias.',
  },
  notes: {
    clause:
      'Como o contrato tem a cláusula que permite sair antes do prazo (CLT, art. 481), valem as regras de um contrato comum.',
    indirectDismissal:
      'A rescisão indireta depende de uma decisão da Justiça do Trabalho. Estes valores e prazos só valem se ela for reconhecida, e o saque do FGTS vem depois da decisão.',
    justCause:
      'Na justa causa não há aviso prévio, multa do FGTS, nem 13º e férias proporcionais. O TST ainda vai decidir sobre esses dois últimos (Tema 96).',
    newJob:
      'Como você foi liberado do aviso e já tem outro emprego, a empresa não precisa pagar esses dias (Súmula 276 do TST).',
    agreementProjection:
      'No acordo, contamos metade dos dias de aviso como tempo de trabalho, até {{date}}. Há tribunais que contam o aviso inteiro.',
    periodOnEndDate:
      'Você completa mais um ano de empresa no último dia. Essas férias já entraram em “Férias vencidas”.',
    periodLost:
      'Você completa mais um ano de empresa no último dia, mas com mais de 32 faltas sem justificativa esse ano não dá férias (CLT, art. 130).',
    previousThirteenth:
      'Consideramos que o 13º do ano passado já foi pago. Se não foi, a empresa deve esse valor também.',
    thirteenthPaid:
      'Consideramos que você já recebeu {{twelfths}} do 13º deste ano, com os descontos. Se recebeu mais que isso, a empresa pode abater a diferença.',
    fgtsEstimated:
      'O saldo do FGTS foi estimado. Para um valor mais certo, informe o “valor para fins rescisórios” do app FGTS.',
    fgtsNotEstimated:
      'Com menos de 15 dias de contrato, o saldo estimado do FGTS fica em zero. Mesmo assim, a empresa deve depositar 8% sobre os dias trabalhados: confira no app FGTS.',
    familyAllowanceAboveLimit:
      'O salário-família não entrou porque só vale para quem ganha até {{payLimit}} por mês.',
    qualifyingMonths:
      'Para ter direito, você precisa ter recebido salário em pelo menos {{requiredMonths}} dos {{qualifyingMonths}} meses antes da dispensa.',
    consecutiveMonths:
      'Para ter direito, você precisa ter recebido salário em cada um dos {{qualifyingMonths}} meses antes da dispensa.',
    noOtherIncome:
      'Você não pode ter outra renda que sustente a família, nem receber aposentadoria ou outro benefício mensal do INSS, a não ser pensão por morte ou auxílio-acidente.',
    requestWindow: 'O pedido deve ser feito do 7º ao 120º dia depois da dispensa.',
    wholeReal:
      'No pagamento, a parcela é arredondada para cima, sem centavos (Lei 7.998/1990, art. 4º, § 4º).',
    vacationDaysLimited: 'Como você vende 10 dias, o descanso ficou limitado a {{days}}.',
    vacationTaxedAlone:
      'Calculamos os descontos só sobre as férias. Na folha de cada mês de férias, o INSS é calculado junto com o salário dos dias trabalhados, então o desconto pode mudar.',
    noSecondInstallment:
      'Depois dos descontos e da primeira parcela, não sobra valor para a segunda.',
    noOvertime: 'Nenhuma hora extra foi informada.',
    beforeTax:
      'Os valores são brutos: no holerite, eles se somam ao salário e pagam INSS e imposto de renda.',
    restDaysIncludeHolidays: 'Os dias de descanso incluem as folgas semanais e os feriados do mês.',
  },
} as const;
