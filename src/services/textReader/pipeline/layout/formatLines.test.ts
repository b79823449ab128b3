import { parsePage } from '../../../../../test/support/readerPages';
import { formatLines } from './formatLines';

const formatDrawings = (...drawings: string[]) => formatLines(drawings.map(parsePage));

describe('a ruled form', () => {
  it('pairs each wrapped label with the value in the next cell', () => {
    const lines = formatDrawings(`
      -------------------------------------------------------
      | 50 Saldo de    |         | 63 13º Salário |  557,35 |
      | Salário        |   20,00 | Proporcional   |         |
      -------------------------------------------------------`);
    expect(lines).toEqual(['50 Saldo de Salário 20,00', '63 13º Salário Proporcional 557,35']);
  });

  it('does not take the hours of a label for the value of its blank cell', () => {
    const lines = formatDrawings(`
      -----------------------------------
      | 55 Adic. Noturno 12,00 |        |
      | horas a 20%            |        |
      -----------------------------------`);
    expect(lines).toEqual(['55 Adic. Noturno 12,00 horas a 20%']);
  });

  it('attaches a code that its own column centers beside a wrapped label', () => {
    const page = parsePage('50   Saldo de    20,00\n     Salário');
    const fragments = page.fragments.map((fragment) =>
      fragment.text === '50' ? { ...fragment, top: 10, bottom: 26 } : fragment,
    );
    expect(formatLines([{ ...page, fragments }])).toEqual(['50 Saldo de Salário 20,00']);
  });

  it('puts first a code that is level with the second line of its label', () => {
    const lines = formatDrawings(`
      ---------------------------------
      |      | Férias     |           |
      | 66.1 | Vencidas   |  5.476,23 |
      |      | 2025/2026  |           |
      ---------------------------------`);
    expect(lines).toEqual(['66.1 Férias Vencidas 2025/2026 5.476,23']);
  });

  it('takes untitled value columns left of the deductions for earnings', () => {
    const lines = formatDrawings(`
                        Valor      DEDUÇÕES
      30 Saldo       1.500,00      47 Previdência    112,50`);
    expect(lines).toEqual(['PROVENTOS', '30 Saldo 1.500,00', 'DESCONTOS', '47 Previdência 112,50']);
  });

  it('joins a contract field with the value under it', () => {
    const lines = formatDrawings(`
      -----------------------------------------
      | 23 Remuneração  | 24 Data de Admissão |
      | 3.000,00        | 15/03/2024          |
      -----------------------------------------`);
    expect(lines).toEqual(['23 Remuneração 3.000,00', '24 Data de Admissão 15/03/2024']);
  });

  it('does not take the second line of a total for a heading', () => {
    const lines = formatDrawings(`
      ------------------------
      | TOTAL DAS  |  245,68 |
      | DEDUÇÕES   |         |
      ------------------------`);
    expect(lines).toEqual(['TOTAL DAS DEDUÇÕES 245,68']);
  });

  it('marks a value that is not a valid amount as unreadable', () => {
    const lines = formatDrawings(`
      ----------------------------
      | 51 Comissões    | 100,00 |
      ----------------------------
      | 57 Gorjetas     | 2o#s,0 |
      ----------------------------`);
    expect(lines).toEqual(['51 Comissões 100,00', '57 Gorjetas ?']);
  });
});

describe('an unruled statement', () => {
  it('groups rows by their column and drops the reference column', () => {
    const lines = formatDrawings(`
      Cód.  Descrição    Ref.   Proventos   Descontos
      0901  INSS         7,50                  112,50
      0101  SALDO       15,00    1.500,00`);
    expect(lines).toEqual(['PROVENTOS', '0101 SALDO 1.500,00', 'DESCONTOS', '0901 INSS 112,50']);
  });

  it('splits a row of totals by column', () => {
    const lines = formatDrawings(`
      Descrição   Proventos   Descontos
      Totais       1.500,00      112,50`);
    expect(lines).toEqual([
      'PROVENTOS',
      'Total de proventos 1.500,00',
      'DESCONTOS',
      'Total de descontos 112,50',
    ]);
  });

  it('separates tables that stand side by side', () => {
    const lines = formatDrawings(`
      PROVENTOS               DESCONTOS
      Saldo      1.500,00     INSS        112,50
      Férias       750,00`);
    expect(lines).toEqual([
      'PROVENTOS',
      'Saldo 1.500,00',
      'Férias 750,00',
      'DESCONTOS',
      'INSS 112,50',
    ]);
  });

  it('takes the section from a column of P and D markers', () => {
    const lines = formatDrawings(`
      Vale        D      50,00
      Saldo       P   1.500,00`);
    expect(lines).toEqual(['PROVENTOS', 'Saldo 1.500,00', 'DESCONTOS', 'Vale 50,00']);
  });

  it('splits a value from the label that follows it closely', () => {
    expect(formatDrawings('51 Comissões    100,00 57 Gorjetas    20,00')).toEqual([
      '51 Comissões 100,00',
      '57 Gorjetas 20,00',
    ]);
  });

  it('starts a row at a wrapped label whose amount is centered beside it', () => {
    const page = parsePage(
      'Saldo de salário    1.500,00\nFérias              750,00\nproporcionais',
    );
    const fragments = page.fragments.map((fragment) =>
      fragment.text === '750,00' ? { ...fragment, top: 30, bottom: 46 } : fragment,
    );
    expect(formatLines([{ ...page, fragments }])).toEqual([
      'Saldo de salário 1.500,00',
      'Férias proporcionais 750,00',
    ]);
  });

  it('takes the section from a column of words, and drops its informative rows', () => {
    const lines = formatDrawings(`
      Vale         Desconto       50,00
      Saldo        Provento    1.500,00
      Encargos     Outros        120,00`);
    expect(lines).toEqual(['PROVENTOS', 'Saldo 1.500,00', 'DESCONTOS', 'Vale 50,00']);
  });

  it('takes the section from a sign in parentheses', () => {
    expect(formatDrawings('Aviso prévio    3.000,00 (-)')).toEqual([
      'DESCONTOS',
      'Aviso prévio 3.000,00',
    ]);
  });

  it('does not take a quantity with its unit for the label', () => {
    expect(formatDrawings('Saldo          20 dia(s)        2.000,00')).toEqual(['Saldo 2.000,00']);
  });

  it('keeps a total that stands under the reference column', () => {
    const lines = formatDrawings(`
      Descrição      Referência      Valor
      Saldo               15,00   1.500,00

      Líquido:         1.500,00`);
    expect(lines).toEqual(['Saldo 1.500,00', 'Líquido: 1.500,00']);
  });

  it('separates abbreviated totals from the row above them', () => {
    const lines = formatDrawings(`
      Saldo                       1.500,00
      ====================================
      TOT.VENC.: 1.500,00   LIQ.: 1.500,00`);
    expect(lines).toEqual(['Saldo 1.500,00', 'TOT.VENC.: 1.500,00', 'LIQ.: 1.500,00']);
  });

  it('does not take a reference such as 15.00 for the code of the next table', () => {
    expect(formatDrawings('048  Saldo    15.00  1.500,00  401  INSS    112,50')).toEqual([
      '048 Saldo 1.500,00',
      '401 INSS 112,50',
    ]);
  });

  it('keeps two named fields apart', () => {
    expect(formatDrawings('Salário: 3.000,00\nMotivo: Dispensa')).toEqual([
      'Salário: 3.000,00',
      'Motivo: Dispensa',
    ]);
  });

  it('gives a total to its caption, not to the label under it', () => {
    const lines = formatDrawings(`
        Total bruto
           1.500,00
      Valor líquido     1.387,50`);
    expect(lines).toEqual(['Total bruto 1.500,00', 'Valor líquido 1.387,50']);
  });

  it('does not take a short label for an unreadable amount of the column above it', () => {
    expect(formatDrawings('Base  9,00\n\n\n      I.R.        15,00')).toContain('I.R. 15,00');
  });

  it('does not take a column of codes for amounts because one amount stands under it', () => {
    const lines = formatDrawings(`
       816    Férias      41,62
       811    Aviso      244,52
       826    INSS       167,54


      Base
      9,00`);
    expect(lines).toContain('811 Aviso 244,52');
  });

  it('takes a spaced-out title for a heading', () => {
    expect(formatDrawings('D E S C O N T O S\nVale    50,00')).toEqual(['DESCONTOS', 'Vale 50,00']);
  });

  it('keeps the code of a "13O" that was read as 130', () => {
    expect(formatDrawings('707    130 SALÁRIO    904,50')).toEqual(['707 130 SALÁRIO 904,50']);
  });

  it('drops an unsigned rate before a signed value', () => {
    expect(formatDrawings('INSS    7,93    180,67-')).toEqual(['DESCONTOS', 'INSS 180,67']);
  });

  it('reads totals that are spaced out under a typed border', () => {
    const lines = formatDrawings(`
      Vale              50,00
      +---------------------+
      T O T A I S       50,00`);
    expect(lines).toEqual(['Vale 50,00', 'TOTAIS 50,00']);
  });

  it('keeps a code that a quantity separates from its label', () => {
    expect(formatDrawings('002    20,00  Saldo    933,33')).toEqual(['002 Saldo 933,33']);
  });

  it('pairs totals with their captions inside one frame', () => {
    const lines = formatDrawings(`
      ------------------------------------
      | Total bruto       Total deduções |
      |    1.500,00               112,50 |
      ------------------------------------`);
    expect(lines).toEqual(['Total bruto 1.500,00', 'Total deduções 112,50']);
  });

  it('removes dot leaders', () => {
    expect(formatDrawings('Saldo de salário..........1.500,00')).toEqual([
      'Saldo de salário 1.500,00',
    ]);
  });

  it('pairs totals with the captions above them', () => {
    const lines = formatDrawings(`
      Total bruto    Total deduções    Valor líquido
         1.500,00            112,50         1.387,50`);
    expect(lines).toEqual([
      'Total bruto 1.500,00',
      'Total deduções 112,50',
      'Valor líquido 1.387,50',
    ]);
  });

  it('continues a section on a page that has no heading', () => {
    const lines = formatDrawings('DESCONTOS\nINSS    112,50', 'Vale     50,00');
    expect(lines).toEqual(['DESCONTOS', 'INSS 112,50', 'Vale 50,00']);
  });

  it('leaves what follows the net total outside the sections', () => {
    const lines = formatDrawings(`
      PROVENTOS
      Saldo           1.500,00
      Valor líquido   1.500,00
      Base FGTS       6.750,00`);
    expect(lines.slice(-2)).toEqual(['Valor líquido 1.500,00', 'Base FGTS 6.750,00']);
  });
});
