/** The normalized words of payroll labels. A word that is, or begins with, a first name does not belong here. */
const PAYROLL_WORDS = `
  abono absenteismo academia acerto acidente acordo acumulo adiantado adiantamento adicional adt
  adto afastamento agua ajuda ajuste alimentacao alimenticia alojamento aluguel ano antecipacao
  antecipada antecipadas antecipado anterior anuenio aos api aquisitivo armario arredondamento
  artigo assiduidade assistencia assistencial associacao associativa atestado atraso ausencia
  autorizado auxilio avaria aviso avos banco base basica beneficio bienio bolsa bonificacao bonus
  bruto caixa cartao celular cesta cheque clt clube cobranca coletiva com combustivel comissao
  comissoes compensacao complementar complemento compra confederativa confianca conserto
  consignacao consignado constitucional consulta consumo conta contrato contratual contribuicao
  convencao convenio cooperativa coparticipacao cracha creche credito cumprido curso custo dano
  das debito decimo decisao deducao deducoes dental dependente descanso descontado desconto
  despesa devedor devolucao devolvido diaria dias diferenca dissidio diversos dobra dobro domingo
  dos dsr econsignado educacao empregado empresa emprestimo epi equipamento esocial especial
  estabilidade estacionamento estoque estorno estouro exame exercicio experiencia extra
  extraordinarias extravio falta familia fapi farmacia feriado ferias ferramenta fgts folha fonte
  frete funcao funeral gas gorjeta gozadas gratificacao gremio hora hospitalar hrs imposto
  indenizacao indenizada indenizado indevido injustificada insalubridade inss insuficiencia
  integral intervalo intrajornada irpf irrf judicial justificada laboral lanche lei licenca
  liquido lucro maior manutencao material maternidade media medica medicamento medico mensalidade
  mercadoria mes meses meta moradia multa nao natalina negativo negocial normais normal notebook
  noturno odontologica odontologico ordenado outra outro pagamento pago para parcela participacao
  pedagio pendencia pensao perda periculosidade periodo plano plr por ppr prejuizo premio
  previdencia previdenciaria previo primeira privada producao produtividade produto projecao
  proporcionais proporcional provento quebra quinquenio quinzenal quitado reavido reembolso
  refeicao refeitorio reflexo remuneracao remunerado renda repouso rescisao rescisoria
  ressarcimento restituicao resultado retido rsr saida salarial salario saldo saude sdo seguro sem
  semanal servico sindical sindicato sld sobre sobreaviso social suspensao taxa telefone tempo
  terceiro terco termino ticket total trabalhada trabalhado trabalhador transferencia transito
  transporte trct treinamento trienio turno uniforme utilizado vale valor variavel veiculo vencida
  vencimento venda verba viagem vida
`
  .trim()
  .split(/\s+/);

/** Whether the normalized `word` is a payroll word, its plural or an abbreviation of it. */
export function isPayrollWord(word: string): boolean {
  return PAYROLL_WORDS.some((payrollWord) => `${payrollWord}s`.startsWith(word));
}
