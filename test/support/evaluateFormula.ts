// An exact calculator for Portuguese formula text. It shares no code with the engine.

interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

const TOKEN_PATTERN = /\d[\d.]*(?:,\d+)?%?|[+−×÷()]/g;

function parseNumber(token: string): Fraction {
  const [integerDigits = '', fractionDigits = ''] = token.replace(/[.%]/g, '').split(',');
  const placeCount = fractionDigits.length + (token.endsWith('%') ? 2 : 0);
  return {
    numerator: BigInt(integerDigits + fractionDigits),
    denominator: 10n ** BigInt(placeCount),
  };
}

function applyOperator(operator: string | undefined, left: Fraction, right: Fraction): Fraction {
  const denominator = left.denominator * right.denominator;
  const leftScaled = left.numerator * right.denominator;
  const rightScaled = right.numerator * left.denominator;
  switch (operator) {
    case '+':
      return { numerator: leftScaled + rightScaled, denominator };
    case '−':
      return { numerator: leftScaled - rightScaled, denominator };
    case '×':
      return { numerator: left.numerator * right.numerator, denominator };
    case '÷':
      return { numerator: leftScaled, denominator: rightScaled };
    default:
      throw new SyntaxError(`Expected an operator, received "${operator}".`);
  }
}

function readOperand(tokens: string[]): Fraction {
  const token = tokens.shift();
  if (token === undefined) throw new SyntaxError('Expected an operand.');
  if (token !== '(') return parseNumber(token);
  const value = readSum(tokens);
  if (tokens.shift() !== ')') throw new SyntaxError('Expected a closing parenthesis.');
  return value;
}

function readProduct(tokens: string[]): Fraction {
  let value = readOperand(tokens);
  while (tokens[0] === '×' || tokens[0] === '÷') {
    value = applyOperator(tokens.shift(), value, readOperand(tokens));
  }
  return value;
}

function readSum(tokens: string[]): Fraction {
  let value = readProduct(tokens);
  while (tokens.length > 0 && tokens[0] !== ')') {
    value = applyOperator(tokens.shift(), value, readProduct(tokens));
  }
  return value;
}

function evaluateExpression(expression: string): Fraction {
  return readSum(expression.match(TOKEN_PATTERN) ?? []);
}

/** True when `expression` equals `result` exactly, or rounds half up to a `result` in centavos. */
export function isEquationTrue(expression: string, result: string): boolean {
  const { numerator, denominator } = evaluateExpression(expression);
  const expected = evaluateExpression(result);
  if (numerator * expected.denominator === expected.numerator * denominator) return true;
  const centavos = (numerator * 200n + denominator) / (denominator * 2n);
  return numerator >= 0n && expected.denominator === 100n && centavos === expected.numerator;
}
