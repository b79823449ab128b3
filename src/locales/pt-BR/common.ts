export const common = {
  appName: 'Acerto Certo',
  back: 'Voltar',
  close: 'Fechar',
  cancel: 'Cancelar',
  understood: 'Entendi',
  openMenu: 'Abrir menu',
  sources: 'Fontes oficiais e avisos',
  linkFailed: 'Não foi possível abrir o navegador.',
  disclaimer: 'Estimativa para orientação; não é cálculo oficial.',
  tabs: { Home: 'Início', History: 'Histórico', More: 'Mais' },
  home: {
    headline: 'Quanto você tem a receber?',
    subheadline: 'Cada valor com a conta e a lei. Sem cadastro, e nada sai do seu celular.',
  },
  calculators: {
    termination: { title: 'Rescisão', description: 'Saiu ou vai sair do emprego' },
    unemployment: { title: 'Seguro-desemprego', description: 'Parcelas e valor' },
    net: { title: 'Salário líquido', description: 'O que cai na conta' },
    vacation: { title: 'Férias', description: 'Com 1/3 e venda de dias' },
    thirteenth: { title: '13º salário', description: 'As duas parcelas' },
    overtime: { title: 'Horas extras', description: '50%, 100% e descanso' },
  },
  crash: {
    title: 'Algo deu errado',
    description: 'O que você digitou nas calculadoras e o seu histórico continuam aqui.',
    restart: 'Voltar ao início',
  },
} as const;
