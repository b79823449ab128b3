export const documentCheck = {
  title: 'Conferir documento',
  checkButton: 'Conferir documento da empresa',
  undo: 'Desfazer',
  homeCard: {
    title: 'Recebeu o termo de rescisão?',
    description: 'Confira os valores antes de assinar',
  },
  steps: {
    label: 'Passo {{number}} de 3: {{name}}',
    document: 'Documento',
    review: 'Revisar',
    compare: 'Comparar',
  },
  sections: { earning: 'Pagamentos', deduction: 'Descontos' },
  unmapped: { earning: 'Pagamento sem item', deduction: 'Desconto sem item' },
  source: {
    title: 'Onde está o seu termo?',
    hint: 'Use o termo de rescisão ou o demonstrativo que a empresa entregou.',
    takePhoto: { title: 'Tirar foto', description: 'O termo está no papel' },
    choosePdf: { title: 'Abrir PDF', description: 'Veio por e-mail ou mensagem' },
    choosePhoto: { title: 'Escolher da galeria', description: 'Você já tem a foto' },
    typeValues: { title: 'Digitar os valores', description: 'Sem foto nem arquivo' },
    openSettings: 'Abrir ajustes',
    privacy: 'A leitura é feita no seu celular. O app não guarda o arquivo, nomes nem CPF.',
  },
  tips: {
    title: 'Para uma boa foto',
    page: 'A página dos valores, inteira e esticada',
    light: 'Boa luz, sem sombra nem reflexo',
    angle: 'Celular reto, bem em cima da folha',
  },
  crop: {
    title: 'Ajuste a foto',
    hint: 'Arraste os cantos, sem cortar datas nem valores.',
    photo: 'Foto do documento',
    rotate: 'Girar',
    read: 'Ler foto',
    corners: {
      top: { left: 'Canto de cima, à esquerda', right: 'Canto de cima, à direita' },
      bottom: { left: 'Canto de baixo, à esquerda', right: 'Canto de baixo, à direita' },
    },
  },
  reading: {
    title: 'Lendo o documento',
    hint: 'Leva alguns segundos. Nada sai do seu celular.',
  },
  review: {
    read: { title: 'Revise o que foi lido', hint: 'Toque para corrigir um item ou um valor.' },
    manual: {
      title: 'Digite os valores',
      hint: 'Copie cada pagamento e cada desconto do documento.',
    },
    emptyTitle: 'Nenhuma linha ainda',
    emptyText: 'Adicione uma linha para cada valor do documento.',
    listItems: 'Listar os itens do cálculo',
    valueLabel: 'Valor de {{line}}',
    mappingHint: 'Troca o item ou remove a linha',
    unreadable: 'Não deu para ler. Digite o valor.',
    missingValue: 'Digite o valor.',
    invalidValue: 'Digite só números, como 1.500,00',
    addLine: 'Adicionar linha',
    addTitle: 'Qual é o item?',
    removeLine: 'Remover linha',
    lineRemoved: 'Linha removida.',
    retake: 'Tirar outra foto',
    otherFile: 'Usar outra foto ou PDF',
    compare: 'Comparar',
    continue: 'Continuar',
    discard: {
      title: 'Descartar o que você digitou?',
      description: 'As linhas e as correções desta tela serão perdidas.',
      confirm: 'Descartar',
    },
    doubtful: {
      title: 'Continuar sem revisar?',
      description:
        'Os totais do documento não confirmam estas linhas. Um erro de leitura pode parecer um erro da empresa.',
      confirm: 'Continuar assim',
    },
  },
  totals: {
    confirmed: 'As linhas batem com os totais do documento.',
    confirmedNet: 'As linhas batem com os totais do documento: líquido de {{net}}.',
    unverified: 'Faltam totais para confirmar a leitura. Compare cada linha com o documento.',
    mismatchTitle: 'As linhas não batem com o total',
    mismatch: {
      gross:
        'Os pagamentos somam {{summed}}, e o total lido é {{stated}}. Procure uma linha errada ou faltando.',
      deductions:
        'Os descontos somam {{summed}}, e o total lido é {{stated}}. Procure uma linha errada ou faltando.',
      net: 'As linhas dão {{summed}}, e o líquido lido é {{stated}}. Procure uma linha errada ou faltando.',
    },
    discard: 'O total foi lido errado',
  },
  prefill: {
    complete:
      'Preenchemos com os dados do documento. Confira cada um, inclusive o aviso e as férias vencidas, e calcule para comparar.',
    withoutReason:
      'Preenchemos com os dados do documento, mas não achamos o motivo da saída. Escolha o motivo, confira o resto e calcule para comparar.',
    empty: 'Preencha ou corrija os dados do seu contrato e calcule para comparar com o documento.',
  },
  comparison: {
    app: 'Cálculo',
    document: 'Documento',
    difference: 'Diferença',
    absent: 'não tem',
    whatToCheck: 'O que conferir',
    acknowledge: 'Reconheço este desconto',
    matches_one: '1 item confere',
    matches_other: '{{count}} itens conferem',
    recalculateTitle: 'Valores que o cálculo não tinha',
    recalculate: 'Recalcular com eles',
    openCalculation: 'Ver o cálculo',
    openCalculationHint: 'A conta e a lei de cada valor',
  },
  saved: {
    title: 'Conferência de {{date}}',
    sources: { photo: 'Foto', pdf: 'PDF', manual: 'Digitada' },
  },
  failures: {
    cameraDenied: {
      title: 'Sem permissão para usar a câmera',
      text: 'A câmera serve só para fotografar o termo. Toque em “Tirar foto” para permitir, abra o PDF ou digite os valores.',
    },
    cameraBlocked: {
      title: 'Sem permissão para usar a câmera',
      text: 'A câmera serve só para fotografar o termo. Libere o acesso nos ajustes do celular, abra o PDF ou digite os valores.',
    },
    cameraUnavailable: {
      title: 'A câmera não abriu',
      text: 'Escolha uma foto da galeria, abra o PDF ou digite os valores.',
    },
    pickerFailed: {
      title: 'Não foi possível pegar o arquivo',
      text: 'Se ele está na nuvem, baixe para o celular e tente de novo, ou digite os valores.',
    },
    corruptPhoto: {
      title: 'Não foi possível abrir a foto',
      text: 'Tire outra foto ou digite os valores.',
    },
    noValues: {
      title: 'Nenhum valor lido',
      text: 'Tente uma foto mais nítida ou digite os valores.',
    },
    passwordProtected: {
      title: 'O PDF tem senha',
      text: 'Peça à empresa uma cópia sem senha, use uma captura de tela da página ou digite os valores.',
    },
    corruptFile: {
      title: 'O arquivo está danificado',
      text: 'Baixe de novo, peça outra cópia à empresa ou digite os valores.',
    },
    unsupportedFile: {
      title: 'O arquivo não é um PDF nem uma foto',
      text: 'Escolha o PDF do termo, tire uma foto ou digite os valores.',
    },
    fileTooLarge: {
      title: 'O arquivo tem mais de 25 MB',
      text: 'Use um arquivo menor, fotografe só a página dos valores ou digite cada um.',
    },
    tooManyPages: {
      title: 'O PDF tem mais de 20 páginas',
      text: 'Use uma captura de tela da página dos valores ou digite cada um.',
    },
    imageTooLarge: {
      title: 'A foto tem mais de 110 megapixels',
      text: 'Tire outra na resolução normal da câmera ou digite os valores.',
    },
    timeout: {
      title: 'A leitura demorou demais',
      text: 'Feche outros apps e tente de novo, ou digite os valores.',
    },
    readerFailed: {
      title: 'Não foi possível ler o documento',
      text: 'Tente de novo ou digite os valores.',
    },
  },
} as const;
