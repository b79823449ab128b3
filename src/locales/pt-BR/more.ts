export const more = {
  sourcesDescription: 'As leis e as tabelas por trás de cada conta',
  preferences: 'Preferências',
  preferenceNotSaved: 'Não foi possível guardar a escolha. Ela vale até você fechar o app.',
  language: { title: 'Idioma', system: 'Igual ao do celular', 'pt-BR': 'Português', en: 'English' },
  theme: { title: 'Tema', system: 'Igual ao do celular', light: 'Claro', dark: 'Escuro' },
  about: 'Sobre o app',
  privacy: {
    title: 'Seus dados ficam com você',
    text: 'Não pedimos nome, CPF nem e-mail. O que você digita, o histórico e os documentos ficam no seu celular e nunca são enviados pela internet.',
  },
  disclaimer: {
    title: 'É uma estimativa',
    text: 'Os resultados servem de orientação. Acordos coletivos, adicionais, comissões e casos especiais podem mudar os valores.',
  },
  independence: {
    title: 'Não somos do governo',
    text: 'O Acerto Certo não tem ligação com nenhum órgão público. Ele não substitui o cálculo oficial nem a orientação do sindicato, de um advogado ou de um contador.',
  },
  appVersion: 'Versão {{version}} · {{tables}}',
  notices: {
    title: 'O que o app não calcula',
    otherWorkers: {
      title: 'Outros tipos de contrato',
      text: 'Trabalho doméstico (LC 150), aprendiz e servidor público têm regras próprias. Quem ganha só comissão também.',
    },
    collectiveAgreements: {
      title: 'Acordos e convenções coletivas',
      text: 'Sua categoria pode ter direitos a mais. Pergunte ao sindicato.',
    },
    jobProtection: {
      title: 'Estabilidade no emprego',
      text: 'Gravidez, acidente de trabalho e CIPA podem impedir a demissão ou dar direito a indenização.',
    },
    baseDateIndemnity: {
      title: 'Demissão perto da data-base',
      text: 'Quem é demitido sem justa causa nos 30 dias antes do reajuste da categoria pode ter direito a mais um salário (Lei 7.238, art. 9º).',
    },
    justCause: {
      title: 'Proporcionais na justa causa',
      text: 'O app não inclui férias nem 13º proporcionais na justa causa. O TST ainda vai julgar esse ponto (Tema 96).',
    },
  },
} as const;
