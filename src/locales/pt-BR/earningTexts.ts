export const earningTexts = {
  entered: 'Valor informado',
  halfOfDays: 'Metade de {{days}}',
  remuneration: 'Remuneração',
  salaryTerm: '{{amount}} de salário',
  extraPayTerm: '{{amount}} de adicional',
  averageExtrasTerm: '{{amount}} de médias',
  monthStrip_zero: 'Nenhum mês contado.',
  monthStrip_one: '{{count}} mês contado: {{month}}.',
  monthStrip_other: '{{count}} meses contados, a partir de {{month}}.',
  salaryBalance: {
    caption: '{{days}} de {{month}}',
    rationale:
      'É o salário dos dias que você trabalhou no último mês. Cada dia vale 1/30 do salário, e um mês inteiro conta como 30 dias.',
  },
  extraPayBalance: {
    hazard: {
      label: 'Adicional de insalubridade',
      rationale:
        'Quem trabalha em condições que prejudicam a saúde recebe uma porcentagem do salário mínimo. Aqui entra a parte dos dias do último mês.',
    },
    danger: {
      label: 'Adicional de periculosidade',
      rationale:
        'Quem trabalha em atividade perigosa recebe 30% do salário a mais. Ele não se soma à insalubridade: vale o maior. Aqui entra a parte dos dias do último mês.',
    },
    step: 'Adicional do mês',
  },
  finalMonthExtras: {
    rationale:
      'Horas extras, comissões e adicional noturno do último mês fazem parte do salário e são pagos na rescisão.',
  },
  familyAllowance: {
    rationale:
      'Quem ganha até {{payLimit}} por mês recebe uma cota por filho com menos de 14 anos ou com deficiência. Não tem desconto.',
  },
  noticePay: {
    maximum: 'Máximo da lei',
    rule: 'O aviso é de 30 dias, mais 3 por ano completo na empresa, até 90 dias.',
    indemnified: 'Os dias que você não trabalhou são pagos em dinheiro.',
    worked: 'Só 30 dias podem ser trabalhados; os demais são pagos em dinheiro.',
    waived:
      'Mesmo liberando você de cumprir, a empresa paga esses dias, a não ser que você já tenha outro emprego.',
    halved: 'No acordo, a empresa paga a metade.',
  },
  thirteenthSalary: {
    fullYearLabel: '13º salário',
    rationale:
      'Você ganha 1/12 do 13º por mês do ano. Conta o mês com 15 dias ou mais de trabalho.',
    zeroRationale:
      'Nenhum mês deste ano chegou a 15 dias de trabalho até o seu último dia, por isso o valor é zero.',
  },
  thirteenthOnNotice: {
    rationale:
      'O aviso pago conta como tempo de trabalho. Com ele, o contrato vai até {{date}}, e isso aumenta o seu 13º.',
  },
  accruedVacation: {
    finalPeriodTerm: '{{days}} do período que fecha no último dia',
    rationale:
      'A cada 12 meses de trabalho você ganha 30 dias de férias. As que você não tirou são pagas em qualquer tipo de saída.',
  },
  overdueVacation: {
    rationale:
      'A empresa tinha 12 meses para dar essas férias e o prazo passou. Por isso elas são pagas em dobro: uma vez em “Férias vencidas” e outra aqui.',
  },
  proportionalVacation: {
    rationale:
      'Você ganha 1/12 das férias por mês de trabalho desde {{date}}. Os meses contam a partir do dia da admissão, e uma sobra de 15 dias ou mais vale um mês.',
    zeroRationale:
      'As férias proporcionais contariam a partir de {{date}}, e o primeiro mês só vale com 15 dias de trabalho. O seu último dia vem antes disso, por isso o valor é zero.',
  },
  absences:
    'Por causa das faltas sem justificativa, o período dá direito a {{days}} de férias, e não a 30.',
  vacationOnNotice: {
    rationale:
      'O aviso pago conta como tempo de trabalho. Com ele, o contrato vai até {{date}}, e isso aumenta as suas férias.',
  },
  vacationThird: {
    caption: 'Sobre {{amount}}',
    rationale: 'A Constituição garante um terço a mais sobre todo pagamento de férias.',
  },
  earlyTerminationIndemnity: {
    rationale:
      'O contrato iria até {{date}} e a empresa encerrou antes. Ela paga metade do que você ganharia até lá.',
  },
  earlyTerminationLiabilityCap: {
    caption: 'Só se houver prejuízo',
    rationale:
      'O contrato iria até {{date}} e você saiu antes. A empresa só pode cobrar um prejuízo que ela comprove, e nunca mais que este valor. Ele não foi descontado do total.',
  },
  latePaymentFine: {
    caption: 'O prazo era {{date}}',
    step: 'Uma remuneração',
    rationale:
      'O pagamento em {{date}} passa do prazo de 10 dias. Se o atraso não foi causado por você, dá para cobrar esta multa. Ela não está no total.',
  },
  grossSalary: {
    caption: 'Antes dos descontos',
    rationale:
      'É o salário do mês antes de qualquer desconto. O INSS e o imposto de renda são calculados sobre ele.',
  },
  vacationPay: {
    rationale:
      'Nas férias você recebe o mesmo que receberia trabalhando, incluindo a média de horas extras e comissões.',
  },
  vacationBonus: {
    caption: '{{days}} vendidos, sem descontos',
    step: 'Dias vendidos, com 1/3',
    rationale:
      'É a venda de 10 dias de férias, já com o terço a mais (por isso × 4 ÷ 3). Não tem desconto de INSS nem de imposto de renda.',
  },
  dueDate: 'Até {{date}}',
  firstInstallment: {
    rationale:
      'A primeira parcela é um adiantamento, normalmente de metade do 13º. Ela vem sem descontos.',
  },
  secondInstallment: {
    incomeTaxTerm: '{{amount}} de imposto',
    firstTerm: '{{amount}} da primeira parcela',
    rationale:
      'É o que falta do 13º. O INSS e o imposto de renda do 13º inteiro saem desta parcela, por isso ela costuma ser menor.',
  },
  overtime50: {
    rationale:
      'A hora normal é o salário dividido pelas horas do mês. A hora extra vale pelo menos 50% a mais.',
  },
  overtime100: {
    rationale:
      'A hora normal é o salário dividido pelas horas do mês. Em feriados e dias de descanso, sem folga para compensar, ela vale o dobro.',
  },
  weeklyRestPay: {
    rationale:
      'Folgas semanais e feriados também são pagos. Quem faz horas extras com frequência recebe mais por esses dias, na mesma proporção.',
  },
} as const;
