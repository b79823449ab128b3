import { Fragment, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ITEM_KINDS, type CalculatorType } from '../../engine';
import type { ResultItem } from '../../explanation';
import { SectionTitle } from '../layouts/SectionTitle';
import { RowList } from '../lists/RowList';
import { ResultItemRow } from './ResultItemRow';

interface ResultItemSectionsProps {
  type: CalculatorType;
  items: ResultItem[];
  /** The rows after these mount in the background. */
  initialRowCount: number;
}

/** Earnings, deductions and information, each in its own card. */
export function ResultItemSections({
  type,
  items,
  initialRowCount,
}: ResultItemSectionsProps): ReactElement {
  const { t } = useTranslation('result');
  const rowCount = useDeferredValue(items.length, Math.min(initialRowCount, items.length));
  const mountedItems = ITEM_KINDS.flatMap((kind) =>
    items.filter((item) => item.kind === kind),
  ).slice(0, rowCount);
  const sections = ITEM_KINDS.map((kind) => ({
    kind,
    sectionItems: mountedItems.filter((item) => item.kind === kind),
  })).filter(({ sectionItems }) => sectionItems.length > 0);
  return (
    <>
      {sections.map(({ kind, sectionItems }) => (
        <Fragment key={kind}>
          <SectionTitle>
            {kind === 'info' ? t(`${type}.infoSection`) : t(`sections.${kind}`)}
          </SectionTitle>
          <RowList>
            {sectionItems.map((item) => (
              <ResultItemRow key={item.id} item={item} />
            ))}
          </RowList>
        </Fragment>
      ))}
    </>
  );
}
