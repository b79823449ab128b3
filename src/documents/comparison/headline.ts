import {
  parseMoney,
  subtractMoney,
  sumMoney,
  toDecimalString,
  ZERO_MONEY,
  type Money,
} from '../../engine';
import { formatMoney } from '../../explanation';
import type { ComparisonHeadline, DocLine } from '../documentCheck';
import type { ComparisonContext } from './context';
import { toNetAmount } from './rows';
import { isAbove, isMatch } from './tolerance';

export function sumNetDifferences(lines: DocLine[]): Money {
  return sumMoney(
    lines.map(({ difference, section }) => toNetAmount(parseMoney(difference), section)),
  );
}

export function createHeadline(
  openLines: DocLine[],
  context: ComparisonContext,
): ComparisonHeadline {
  const { t, isReadingDoubtful } = context;
  if (openLines.length === 0) {
    const key = isReadingDoubtful ? 'unconfirmed' : 'allMatch';
    return t(`headline.${key}`, { returnObjects: true });
  }
  const formatLoss = (amount: Money): string =>
    formatMoney(toDecimalString(subtractMoney(ZERO_MONEY, amount)));
  const title = t('headline.title', { count: openLines.length });
  const netDifference = sumNetDifferences(openLines);
  if (isAbove(ZERO_MONEY, netDifference)) {
    const amountText = t('headline.less', { amount: formatLoss(netDifference) });
    return { title, amountText, caption: t('headline.caption') };
  }
  // An unrelated gain must not hide a shortfall.
  const losses = openLines.filter(({ severity }) => severity === 'loss');
  return {
    title,
    amountText: isMatch(netDifference, ZERO_MONEY)
      ? t('headline.sameNet')
      : t('headline.more', { amount: formatMoney(toDecimalString(netDifference)) }),
    caption:
      losses.length > 0
        ? t('headline.captionWithLoss', { amount: formatLoss(sumNetDifferences(losses)) })
        : t('headline.caption'),
  };
}
