export const result = {
  edit: 'Alterar os dados',
  gross: 'Total bruto',
  sections: { earning: 'Você recebe', deduction: 'Descontos' },
  opensOfficialPage: 'Abre a página oficial no navegador',
  inputs: 'Dados usados no cálculo',
  nextSteps: 'E agora?',
  calculateUnemployment: 'Calcular parcelas',
  termination: {
    title: 'Sua rescisão',
    total: 'Total líquido estimado',
    infoSection: 'FGTS e outros direitos',
  },
  unemployment: {
    title: 'Seu seguro',
    total: 'Total estimado',
    infoSection: 'Como chegamos nisso',
  },
  net: { title: 'Seu salário', total: 'Salário líquido estimado', infoSection: 'Bom saber' },
  vacation: { title: 'Suas férias', total: 'Total líquido estimado', infoSection: 'Bom saber' },
  thirteenth: { title: 'Seu 13º', total: 'Total líquido estimado', infoSection: 'As parcelas' },
  overtime: {
    title: 'Suas horas extras',
    total: 'Total estimado, antes dos impostos',
    infoSection: 'Bom saber',
  },
} as const;
