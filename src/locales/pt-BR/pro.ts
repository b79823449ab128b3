export const pro = {
  title: 'Acerto Certo Pro',
  tagline: 'Pague uma vez. Sem assinatura.',
  discover: 'Conheça o Pro',
  active: 'Pro ativo',
  summary: 'Conferência do termo, PDF e histórico',
  activeSummary: 'Ativo neste celular',
  benefits: {
    documentCheck: {
      title: 'Confira o termo de rescisão',
      description: 'Foto ou PDF, comparado item por item',
    },
    report: { title: 'Relatório em PDF', description: 'Para levar ao RH, sindicato ou advogado' },
    history: { title: 'Histórico no celular', description: 'Guarde e reabra seus cálculos' },
    noAds: { title: 'Sem anúncios', description: 'Só você e as contas' },
  },
  assurance:
    'Os cálculos continuam grátis. A compra fica na sua conta da loja e volta em um celular novo.',
  buy: 'Comprar',
  buyFor: 'Comprar por {{price}}',
  buying: 'Aguardando a loja…',
  restore: 'Restaurar compra',
  continue: 'Continuar',
  price: {
    loading: 'Buscando o preço…',
    offline: 'Sem internet para ver o preço.',
    error: 'A loja não informou o preço.',
    retry: 'Tentar de novo',
  },
  unlocked: {
    title: 'Pro liberado!',
    text: 'Obrigado! Já pode usar, até sem internet.',
  },
  owned: { title: 'Você já tem o Pro', text: 'Tudo abaixo é seu, até sem internet.' },
  outcomes: {
    cancelled: { title: 'Você cancelou', text: 'Nada foi cobrado.' },
    pending: {
      title: 'Aguardando o pagamento',
      text: 'O Pro é liberado assim que a loja confirmar. Boleto pode levar alguns dias.',
    },
    offline: {
      title: 'Conecte-se para comprar ou restaurar',
      text: 'Os cálculos funcionam sem internet.',
    },
    error: { title: 'A loja não concluiu o pedido', text: 'Tente de novo em alguns minutos.' },
    notOwned: {
      title: 'Nenhuma compra encontrada',
      text: 'Veja se a loja está na mesma conta que você usou para comprar.',
    },
  },
  banner: { label: 'Anúncio', title: 'Confira e guarde com o Pro', text: 'Pagamento único' },
} as const;
