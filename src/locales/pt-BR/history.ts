export const history = {
  search: 'Buscar pelo nome',
  clearSearch: 'Limpar busca',
  loading: 'Abrindo o histórico',
  checkCount_one: '1 conferência',
  checkCount_other: '{{count}} conferências',
  options: 'Opções de {{label}}',
  locked: {
    title: 'Guarde seus cálculos',
    description: 'Com o Pro, você salva cada cálculo neste celular e reabre quando precisar.',
  },
  empty: {
    title: 'Nenhum cálculo salvo ainda',
    description: 'Faça um cálculo e toque em Salvar no resultado.',
    action: 'Fazer um cálculo',
  },
  noMatch: {
    title: 'Nenhum cálculo com esse nome',
    description: 'Tente outra palavra ou veja a lista inteira.',
    action: 'Ver todos',
  },
  loadFailed: {
    title: 'Não foi possível abrir o histórico',
    description: 'Nada foi apagado. Tente de novo.',
    action: 'Tentar de novo',
  },
  unreadableEntries_one: '1 cálculo salvo não pôde ser lido. Ele não foi apagado.',
  unreadableEntries_other:
    '{{count}} cálculos salvos não puderam ser lidos. Eles não foram apagados.',
  deleteUnreadable: {
    action_one: 'Excluir esse cálculo',
    action_other: 'Excluir esses cálculos',
    title_one: 'Excluir o cálculo que não abre?',
    title_other: 'Excluir os {{count}} cálculos que não abrem?',
    description_one:
      'Ele e suas conferências de documento serão apagados deste celular. Os outros continuam no histórico. Não dá para desfazer.',
    description_other:
      'Eles e suas conferências de documento serão apagados deste celular. Os outros continuam no histórico. Não dá para desfazer.',
    success_one: 'Cálculo excluído.',
    success_other: 'Cálculos excluídos.',
  },
  unreadableChecks: 'Uma conferência deste cálculo não pôde ser lida.',
  label: { field: 'Nome do cálculo', required: 'Escreva um nome para achar o cálculo depois.' },
  suggestedLabel: {
    termination: 'Rescisão de {{date}}',
    other: '{{calculator}} sobre {{salary}}',
  },
  save: {
    action: 'Salvar',
    done: 'Salvo',
    title: 'Salvar no histórico',
    success: 'Salvo no histórico.',
    alreadySaved: 'Este cálculo já está no histórico.',
    view: 'Ver',
  },
  rename: { action: 'Renomear', title: 'Renomear cálculo' },
  delete: {
    action: 'Excluir',
    title: 'Excluir este cálculo?',
    description: '“{{label}}” será apagado deste celular. Não dá para desfazer.',
    descriptionWithChecks:
      '“{{label}}” e suas conferências de documento serão apagados deste celular. Não dá para desfazer.',
    success: 'Cálculo excluído.',
  },
  stored: {
    text: 'Salvo em {{date}} · {{tableVersion}}',
    reuse: 'Novo cálculo com estes dados',
  },
  errors: {
    limitReached:
      'Não foi salvo: o histórico chegou a 1.000 cálculos. Exclua algum e tente de novo.',
    diskFull: 'Não foi salvo: falta espaço no celular. Libere espaço e tente de novo.',
    unreadable: 'Este cálculo está danificado e não abre. Os outros não foram afetados.',
    failed: 'Não deu certo. O que já estava salvo continua no histórico. Tente de novo.',
  },
} as const;
