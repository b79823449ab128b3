import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ITEM_KINDS, type CalculatorType } from '../../engine';
import type { ResultItem } from '../../explanation';
import { DeferredContent } from '../layouts/DeferredContent';
import { SectionTitle } from '../layouts/SectionTitle';
import { RowList } from '../lists/RowList';
import { ResultItemRow } from './ResultItemRow';

interface ResultItemSectionsProps {
  type: CalculatorType;
  items: ResultItem[];
}

/** Earnings, deductions and information, each in its own card. */
export function ResultItemSections({ type, items }: ResultItemSectionsProps): ReactElement {
  const { t } = useTranslation('result');
  const sections = ITEM_KINDS.map((kind) => ({
    title: kind === 'info' ? t(`${type}.infoSection`) : t(`sections.${kind}`),
    sectionItems: items.filter((item) => item.kind === kind),
  })).filter(({ sectionItems }) => sectionItems.length > 0);
  const [firstSection, ...otherSections] = sections.map(({ title, sectionItems }) => (
    <Fragment key={title}>
      <SectionTitle>{title}</SectionTitle>
      <RowList>
        {sectionItems.map((item) => (
          <ResultItemRow key={item.id} item={item} />
        ))}
      </RowList>
    </Fragment>
  ));
  return (
    <>
      {firstSection}
      <DeferredContent>{otherSections}</DeferredContent>
    </>
  );
}
